import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, stat, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createMediaFolder, type MediaFolder } from './mediaFolder';

let root: string;
let media: MediaFolder;
beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'media-'));
  media = createMediaFolder(root);
  return () => rm(root, { recursive: true });
});

const photo = Buffer.from('photo');

async function listed(folder?: string) {
  const paths = [];
  for await (const { path } of media.list(folder)) paths.push(path);
  return paths.sort();
}

test('a file is read back as it was put, and a missing one is null', async () => {
  expect(await media.put('/q/a/1.jpg', photo)).toBe(true);
  expect(await media.read('/q/a/1.jpg')).toEqual(photo);
  expect(await media.read('/q/b/1.jpg')).toBeNull();
});

test('of many writers to one path exactly one wins, and its file stays whole', async () => {
  const contents = Array.from({ length: 8 }, (_, writer) => Buffer.alloc(100_000, writer));
  const wrote = await Promise.all(contents.map((bytes) => media.put('/q/a/1.jpg', bytes)));
  expect(wrote.filter(Boolean)).toHaveLength(1);
  expect((await media.read('/q/a/1.jpg'))?.equals(contents[wrote.indexOf(true)])).toBe(true);
  expect(await listed()).toEqual(['/q/a/1.jpg']);
});

test.skipIf(process.platform === 'win32')(
  'a write that runs out of room rejects and leaves no file',
  async () => {
    const script = `
    import { createMediaFolder } from ${JSON.stringify(new URL('mediaFolder.ts', import.meta.url))};
    await createMediaFolder(${JSON.stringify(root)}).put('/q/a/1.jpg', Buffer.alloc(3e6));`;
    const node = [process.execPath, '--import', 'tsx', '--input-type=module', '--eval', script];
    const { stderr } = spawnSync('sh', ['-c', 'ulimit -f 1000 && exec "$@"', 'sh', ...node]);
    expect(String(stderr)).toContain('EFBIG');
    expect(await listed()).toEqual([]);
  },
);

test('a copy is new however old its source is, outlives it and replaces nothing', async () => {
  await media.put('/u/a/1.jpg', photo);
  await utimes(media.locate('/u/a/1.jpg'), 0, 0);
  await media.put('/q/a/2.jpg', Buffer.from('other'));
  expect(await media.copy('/u/a/1.jpg', '/q/a/1.jpg')).toBe(true);
  expect(await media.copy('/u/a/1.jpg', '/q/a/2.jpg')).toBe(false);
  await media.remove('/u/a/1.jpg');
  expect((await stat(media.locate('/q/a/1.jpg'))).mtimeMs).toBeGreaterThan(0);
  expect(await media.read('/q/a/1.jpg')).toEqual(photo);
  expect(String(await media.read('/q/a/2.jpg'))).toBe('other');
  await expect(media.copy('/u/a/1.jpg', '/q/a/3.jpg')).rejects.toThrow('ENOENT');
});

test('a folder is listed and removed by itself, and a missing one is empty', async () => {
  for (const path of ['/q/a/1.jpg', '/q/ab/1.jpg', '/m/r/1_dev.png']) await media.put(path, photo);
  expect(await listed('/q')).toEqual(['/q/a/1.jpg', '/q/ab/1.jpg']);
  await media.remove('/q/a');
  await media.remove('/q/a');
  expect(await listed('/q/a')).toEqual([]);
  expect(await listed()).toEqual(['/m/r/1_dev.png', '/q/ab/1.jpg']);
});

test.each([
  '',
  '/',
  '/q/',
  '/q//1.jpg',
  '/q/..',
  '/q/a/../b/1.jpg',
  'q/1.jpg',
  '/q\\..\\x',
  '/q/\0',
])('%j is no media path', (path) => {
  expect(() => media.locate(path)).toThrow('Not a media path');
});

test('no path leads out of the root', () => {
  const piece = fc.constantFrom('/', '/q', '/..', '..', '.', '\\', 'a', '%2e', '\n');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      try {
        return media.locate(pieces.join('')).startsWith(root + sep);
      } catch (error) {
        return String(error).includes('Not a media path');
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
