import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { explain } from '../support/explaining';
import { startTestPhone } from '../support/phone';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';
import { PASSWORD } from '../support/user';

let server, photo;
beforeAll(async () => {
  server = await startTestServer();
  photo = await plainJpeg();
});
afterAll(() => server.close());

async function phoneOf(user) {
  const phone = await startTestPhone(server.url, user);
  onTestFinished(() => phone.close());
  return phone;
}

async function newPhone() {
  const user = await server.signUp();
  return { user, phone: await phoneOf(user) };
}

const rows = (table) => [...table.values()];
const isUpload = (request) => request.url.includes('/uploads/');
const newCourse = (id) => ({
  type: 'course.create',
  args: { id, name: 'Algebra', color: 'teal', createdAt: 1 },
});

test('replies that are lost make the upload and the write repeat, and leave one question', async () => {
  const { user, phone } = await newPhone();
  const toLose = new Set(['PUT', 'POST']);
  phone.host.wire = async (request) => {
    const carriesWork =
      isUpload(request) || (await request.clone().text()).includes('question.create');
    const response = await fetch(request);
    if (carriesWork && toLose.delete(request.method)) throw new TypeError('Lost');
    return response;
  };
  const id = await phone.capture({ photo });
  await phone.settle();
  expect(toLose.size).toBe(0);
  expect([...(await user.fetchAll()).questions.keys()]).toEqual([id]);
});

test('a photo saved offline uploads after its temporary file is purged and the app restarts', async () => {
  const { user, phone } = await newPhone();
  phone.host.setOnline(false);
  const id = await phone.capture({ photo });
  phone.host.storage.temporary.clear();
  await phone.restart();
  expect(phone.state.tables.questions.has(id)).toBe(true);
  phone.host.setOnline(true);
  await phone.settle();
  expect((await user.get(`/q/${user.userId}/${id}.jpg`)).status).toBe(200);
});

test('an upload fails after three retries, keeps its photo, and goes through on Retry', async () => {
  const { user, phone } = await newPhone();
  let uploads = 0;
  phone.host.wire = (request) =>
    isUpload(request) && ++uploads ? Promise.reject(new TypeError('Cut')) : fetch(request);
  const id = await phone.capture({ photo });
  const typed = await phone.capture({ typedText: 'This one needs no upload' });
  await phone.settle();
  expect(uploads).toBe(4);
  expect(phone.state.outbox).toMatchObject([{ lane: id, failure: 'Upload failed' }]);
  expect([...(await user.fetchAll()).questions.keys()]).toEqual([typed]);

  phone.host.wire = fetch;
  await phone.account.retry(phone.state.outbox[0].id);
  await phone.settle();
  expect((await user.get(`/q/${user.userId}/${id}.jpg`)).status).toBe(200);
});

test('behind a Wi-Fi login page, a capture stays queued, uses no retries, and the session stays', async () => {
  const { user, phone } = await newPhone();
  let requests = 0;
  phone.host.wire = async () =>
    new Response('<h1>Log in</h1>', { status: ++requests % 2 ? 200 : 401 });
  await phone.capture({ photo });
  await expect.poll(() => (phone.account.sync.soon(), requests)).toBeGreaterThan(12);
  expect(phone.state).toMatchObject({ online: false, outbox: [{ failure: null }] });
  phone.host.wire = fetch;
  await phone.settle();
  expect((await user.fetchAll()).questions.size).toBe(1);
});

test('a refused write stays visible and holds back only its own record', async () => {
  const { user, phone } = await newPhone();
  phone.host.setOnline(false);
  const refused = await phone.capture({
    typedText: 'In no course of mine',
    courseId: randomUUID(),
  });
  await phone.account.write({ type: 'question.edit', args: { id: refused, typedText: 'Edited' } });
  for (let n = 0; n < 5; n++) await phone.capture({ typedText: `Good ${n}` });
  phone.host.setOnline(true);
  await phone.settle();
  expect((await user.fetchAll()).questions.size).toBe(5);
  expect(phone.state.outbox.map((entry) => entry.failure)).toEqual(['Not allowed', null]);
  expect(phone.state.tables.questions.get(refused).typedText).toBe('Edited');

  await phone.account.write({ type: 'question.delete', args: { id: refused } });
  await phone.settle();
  expect(phone.state.outbox).toEqual([]);
});

test('a file that is no photo fails at once with its cause', async () => {
  const { phone } = await newPhone();
  await phone.capture({ photo: Buffer.from('%PDF-1.7') });
  await phone.settle();
  expect(phone.state.outbox[0].failure).toMatch(/PDF/);
});

test("after a session expires, another account sees and sends nothing of the first's, which is kept", async () => {
  const { user, phone } = await newPhone();
  const other = await server.signUp();
  phone.host.setOnline(false);
  const id = await phone.capture({ photo });
  await server.db.deleteFrom('sessions').where('userId', '=', user.userId).execute();
  phone.host.setOnline(true);
  await expect.poll(() => phone.client.store.getState().expiredEmail).toBe(user.email);

  await phone.signIn(other.email);
  await phone.settle();
  expect(phone.state.tables.questions.size).toBe(0);
  expect((await other.fetchAll()).questions.size).toBe(0);
  await phone.client.signOut();
  expect([...phone.host.storage.accounts.keys()]).toEqual([user.userId]);

  await phone.signIn(user.email);
  await phone.settle();
  expect(phone.state.outbox).toEqual([]);
  expect([...phone.state.tables.questions.keys()]).toEqual([id]);
});

test('a queued capture whose course was deleted elsewhere lands in no course', async () => {
  const { user, phone } = await newPhone();
  const courseId = randomUUID();
  await user.write(newCourse(courseId));
  phone.host.setOnline(false);
  await phone.capture({ photo, courseId });
  await user.write({ type: 'course.delete', args: { id: courseId } });
  phone.host.setOnline(true);
  await phone.settle();
  expect(rows((await user.fetchAll()).questions)).toMatchObject([{ courseId: null }]);
});

test('a note edited on two phones keeps both texts, and a word added on both is one word', async () => {
  const user = await server.signUp();
  const note = { id: randomUUID(), courseId: randomUUID(), updatedAt: 1 };
  await user.write(newCourse(note.courseId), {
    type: 'note.create',
    args: { ...note, text: 'First', useForExplanations: true },
  });
  const phones = [await phoneOf(user), await phoneOf(user)];
  for (const [index, text] of ['Mole', 'mole'].entries()) {
    phones[index].host.setOnline(false);
    await phones[index].account.write(
      { type: 'note.edit', args: { ...note, text, baseText: 'First' } },
      { type: 'word.add', args: { id: randomUUID(), word: text } },
      { type: 'word.use', args: { word: text } },
    );
  }
  for (const phone of [...phones, phones[0]]) {
    phone.host.setOnline(true);
    await phone.settle();
  }
  for (const { state } of phones) {
    expect(
      rows(state.tables.notes)
        .map(({ text }) => text)
        .sort(),
    ).toEqual(['Mole', 'mole']);
    expect(rows(state.tables.words)).toMatchObject([{ word: 'Mole', useCount: 2 }]);
  }
});

test('a restart shows the questions before the answers are read, and an early sync loses none', async () => {
  const { user, phone } = await newPhone();
  await explain(user, await user.saveQuestion());
  await phone.settle();
  await phone.close();
  await explain(user, await user.saveQuestion());

  let finishReading;
  const slowRead = new Promise((resolve) => (finishReading = resolve));
  const stored = await phone.host.storage.open(user.userId);
  const read = async (name) => {
    const found = await stored.records.read(name);
    return name === 'explanations' ? slowRead.then(() => found) : found;
  };
  phone.host.storage.open = async () => ({ ...stored, records: { ...stored.records, read } });
  const replied = new Promise(
    (resolve) => (phone.host.wire = (request) => fetch(request).finally(resolve)),
  );
  await phone.restart();
  await replied;
  expect([phone.state.tables.questions.size, phone.state.tables.explanations.size]).toEqual([1, 0]);

  finishReading();
  await phone.settle();
  expect(rows(phone.state.tables.explanations)).toHaveLength(2);
});

test('a full disk on the phone refuses the save and shows nothing', async () => {
  const { phone } = await newPhone();
  phone.host.storage.full = true;
  await expect(phone.capture({ photo })).rejects.toThrow(/Free some space/);
  await expect(phone.capture({ typedText: 'No room' })).rejects.toThrow(/Free some space/);
  expect(phone.state.tables.questions.size).toBe(0);
});

test('a server that cannot write the photo stores no question, and the phone keeps it', async () => {
  const { user, phone } = await newPhone();
  const { media } = server.services;
  await mkdir(media.locate('/q'), { recursive: true });
  await writeFile(media.locate(`/q/${user.userId}`), 'A file where the folder belongs');
  await phone.capture({ photo });
  await phone.settle();
  expect(phone.state.outbox[0].failure).toMatch(/server had a problem/);
  expect((await user.fetchAll()).questions.size).toBe(0);

  await rm(media.locate(`/q/${user.userId}`));
  await phone.account.retry(phone.state.outbox[0].id);
  await phone.settle();
  expect((await user.fetchAll()).questions.size).toBe(1);
});

test("another phone's capture arrives by itself with its thumbnail, and its files go when it does", async () => {
  const { user, phone } = await newPhone();
  const { files } = phone.host.storage.accounts.get(user.userId);
  const id = await user.saveQuestion({ photo });
  await expect.poll(() => [...files.keys()]).toEqual([expect.stringContaining(`${id}_thumb`)]);

  const { imagePath } = phone.state.tables.questions.get(id);
  await phone.account.photos.show(imagePath);
  phone.host.setOnline(false);
  expect(await phone.account.photos.show(imagePath)).toContain(`${id}.jpg`);

  await user.write({ type: 'question.delete', args: { id } });
  phone.host.setOnline(true);
  await expect.poll(() => files.size).toBe(0);
});

test('deleting the account removes its records and photos from the phone', async () => {
  const { phone } = await newPhone();
  await phone.capture({ photo });
  await expect(phone.client.deleteAccount('not the password')).rejects.toThrow('Wrong password');
  await phone.client.deleteAccount(PASSWORD);
  expect(phone.host.storage.accounts.size).toBe(0);
  expect(phone.client.store.getState()).toMatchObject({ account: null, expiredEmail: undefined });
});
