import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SURELY_ON_DISK_MS, withSpareCopies } from './spareCopies';

const files = new Map();
const rows = new Map();
const folder: any = {
  keep: async (name, uri) => void files.set(name, `bytes of ${uri}`),
  readBase64: async (name) => files.get(name),
  writeBase64: async (name, bytes) => void files.set(name, bytes),
  remove: async (name) => void files.delete(name),
};
const records = {
  read: async () => [...rows.values()],
  commit: async ([{ id, json }]: any) => void (json ? rows.set(id, json) : rows.delete(id)),
};

let photos;
beforeEach(async () => {
  vi.useFakeTimers();
  files.clear();
  rows.clear();
  photos = await withSpareCopies(folder, records);
  await photos.keep('a.jpg', 'a picked photo');
});
afterEach(() => vi.useRealTimers());

function loseThePower() {
  vi.clearAllTimers();
  for (const name of files.keys()) files.set(name, '');
}

test('a photo that a loss of power left empty is whole at the next start, and after another', async () => {
  for (let losses = 0; losses < 2; losses++) {
    loseThePower();
    await withSpareCopies(folder, records);
    expect(files.get('a.jpg')).toBe('bytes of a picked photo');
  }
});

test('a start on a full disk keeps the copy for the next', async () => {
  loseThePower();
  const writeBase64 = () => Promise.reject(new Error('No space'));
  await withSpareCopies({ ...folder, writeBase64 }, records);
  await vi.advanceTimersByTimeAsync(SURELY_ON_DISK_MS);
  expect(rows.size).toBe(1);
});

test('the copy goes once the file is surely on disk', async () => {
  await vi.advanceTimersByTimeAsync(SURELY_ON_DISK_MS);
  expect([rows.size, files.size]).toEqual([0, 1]);
});

test('a removed photo does not come back', async () => {
  await photos.remove('a.jpg');
  await withSpareCopies(folder, records);
  expect(files.size).toBe(0);
});
