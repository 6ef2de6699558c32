import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { zipOf } from './zip';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

test('a photo that has been written is let go while the zip is still open', async () => {
  const photos = [];
  let held;
  async function* entries() {
    for (let count = 0; count < 50; count++) {
      const content = Buffer.alloc(100_000);
      photos.push(new WeakRef(content));
      yield { name: `${count}.jpg`, content };
    }
    await setImmediate();
    collectGarbage();
    held = photos.filter((photo) => photo.deref()).length;
  }
  const zip = await buffer(zipOf(entries()).map((chunk) => Buffer.from(chunk)));
  expect(zip.length).toBeGreaterThan(5_000_000);
  expect(held).toBeLessThan(10);
});
