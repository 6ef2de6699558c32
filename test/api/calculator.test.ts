import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { calculatorEndpoints } from '@sqo/domain/calculator';
import { deviceEndpoints } from '@sqo/domain/devices';
import { roomEndpoints } from '@sqo/domain/rooms';
import { DAY } from '@sqo/server/clock';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { linkedCalculator } from '../support/calculator';
import { explain } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';

let server, user, calculator;
beforeAll(async () => void (server = await startTestServer({ env: { ALLOWANCE_UNITS: '2' } })));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.now());
  user = await server.addAccount();
  calculator = await linkedCalculator(server, user);
});

const SCREEN = { format: 'png', width: 320, height: 240, channels: 1 };
const bytesOf = async ({ png }) => Buffer.from(await png.arrayBuffer());
const ask = (id) => calculator.call('explain', { params: { id }, body: {} });

test('both example bodies are accepted exactly as written', async () => {
  const post = (body) =>
    fetch(`${server.url}/devices/${calculator.id}/status`, {
      method: 'POST',
      headers: { authorization: `Bearer ${calculator.secret}`, 'content-type': 'application/json' },
      body,
    });
  await calculator.wishPin(user, '1234');
  await calculator.sync({ batteryPct: 1, wifiRssi: -90, temperatureC: 5 });
  await calculator.wishPin(user, '5678', '1234');
  for (const body of [
    '{ "batteryPct": 72, "wifiRssi": -58, "temperatureC": 31.5, "lastSeenAt": 1718000000000 }',
    '{ "pinAck": "pendingChange", "at": 1718000100000 }',
  ]) {
    expect((await post(body)).status).toBe(200);
  }
  expect((await user.fetchAll()).devices.get(calculator.id)).toMatchObject({
    batteryPct: 72,
    wifiRssi: -58,
    temperatureC: 31.5,
    pinState: 'active',
  });
});

test('a capture is saved once, with its photo, and costs nothing', async () => {
  const id = await calculator.capture('', await plainJpeg());
  await calculator.call('capture', { params: { id }, body: { hasPhoto: true } });
  const { questions } = await user.fetchAll();
  expect([...questions.values()]).toMatchObject([
    { id, source: 'calculator', deviceId: calculator.id, status: 'saved', typedText: null },
  ]);
  expect((await user.get(questions.get(id).imagePath)).status).toBe(200);
  expect(await calculator.call('allowance')).toMatchObject({ left: 2, total: 2 });
});

test("a capture is refused if it is empty, lacks its photo or has a stranger's id", async () => {
  const capture = (body, id = randomUUID()) => calculator.call('capture', { params: { id }, body });
  await expect(capture({ typedText: ' ' })).rejects.toThrow('needs a photo or some text');
  await expect(capture({ hasPhoto: true })).rejects.toThrow('Upload failed');
  const foreign = await (await server.addAccount()).saveQuestion();
  await expect(capture({ typedText: 'Mine' }, foreign)).rejects.toThrow('Not allowed');
});

test('questions are listed newest first, in pages, even from a clock stuck in 1970', async () => {
  for (let n = 0; n < 20; n++) await user.saveQuestion();
  server.clock.advance(1000);
  const body = { typedText: String.raw`Simplify $\frac{x^{2}}{3}$`, createdAt: 5000 };
  await calculator.call('capture', { params: { id: randomUUID() }, body });
  const first = await calculator.call('questions');
  const second = await calculator.call('questions', { query: { skip: 20 } });
  expect(first.questions[0]).toMatchObject({ title: 'Simplify x^2/3', hasAnswer: false });
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...first.questions, ...second.questions].map(({ id }) => id)).size).toBe(21);
});

test("Explain draws on the owner's allowance, refunds a failure and stops at none", async () => {
  const ids = [await calculator.capture(), await calculator.capture(), await calculator.capture()];
  server.fake.failing = true;
  await expect(ask(ids[0])).rejects.toMatchObject({ body: { error: 'ai_unavailable' } });
  server.fake.failing = false;
  expect(await ask(ids[0])).toMatchObject({ style: 'hint', size: 'M', sizeToReport: null });
  await ask(ids[0]);
  expect((await calculator.call('allowance')).left).toBe(1);
  await explain(user, ids[1]);
  await expect(ask(ids[2])).rejects.toMatchObject({ body: { error: 'no_allowance' } });
  server.clock.advance(DAY);
  expect((await calculator.call('allowance')).left).toBe(2);
});

test('the phone previews the very pages that the calculator gets', async () => {
  const id = await user.saveQuestion();
  await explain(user, id);
  const address = { id, section: 'steps', size: 'L' };
  const preview = (page) => user.call(deviceEndpoints.preview, { params: { ...address, page } });
  const { count } = await preview(1);
  expect(count).toBeGreaterThan(1);
  for (let page = 1; page <= count; page++) {
    const picture = await calculator.picture('page', { ...address, page });
    const png = await bytesOf(picture);
    expect(picture.isLast).toBe(page === count);
    expect(await sharp(png).metadata()).toMatchObject(SCREEN);
    expect(await preview(page)).toEqual({ count, png: png.toString('base64') });
  }
  await expect(preview(count + 1)).rejects.toThrow(`The last page is ${count}.`);
});

test('an answer says when its question has changed, and a new one has new pages', async () => {
  const id = await user.saveQuestion({ typedText: 'First wording' });
  const readAs = async () =>
    bytesOf(await calculator.picture('page', { id, section: 'readAs', size: 'M', page: 1 }));
  await ask(id);
  const before = await readAs();
  await user.write({ type: 'question.edit', args: { id, typedText: 'Second wording' } });
  expect((await calculator.openAnswer(id)).caveats).toEqual(['question_changed']);
  expect((await ask(id)).caveats).toEqual([]);
  expect((await readAs()).equals(before)).toBe(false);
});

test('words come most used first, and a repeated use counts once', async () => {
  for (const word of ['derivative', 'integral']) {
    await user.write({ type: 'word.add', args: { id: randomUUID(), word } });
  }
  const use = { params: { id: randomUUID() }, body: { word: 'Integral' } };
  await calculator.call('useWord', use);
  await calculator.call('useWord', use);
  expect((await calculator.call('words')).words).toMatchObject([
    { word: 'integral', useCount: 1 },
    { word: 'derivative', useCount: 0 },
  ]);
});

test("a calculator chats in its owner's rooms, without blocked people, until the owner leaves", async () => {
  const [friend, roomId, photoId] = [await server.addAccount(), randomUUID(), randomUUID()];
  const { code } = await friend.call(roomEndpoints.create, { body: { id: roomId, name: 'Maths' } });
  await user.call(roomEndpoints.join, { body: { code } });
  await friend.upload(photoId, await plainJpeg());
  const args = { id: photoId, roomId, text: 'Look', hasPhoto: true, sentAt: 1 };
  await friend.write({ type: 'message.send', args });
  const send = (text, id = randomUUID()) =>
    calculator.call('send', { params: { roomId, id }, body: { text } });
  const read = (query) => calculator.call('messages', { params: { roomId }, query });
  const photo = () => calculator.picture('messagePhoto', { roomId, id: photoId });

  const repeated = randomUUID();
  for (const id of [repeated, repeated]) await send('Thanks', id);
  for (let n = 0; n < 20; n++) await send(`Line ${n}`);
  expect((await calculator.call('rooms')).rooms).toEqual([
    { id: roomId, name: 'Maths', number: 22 },
  ]);
  const latest = await read();
  expect([latest.messages[0].text, latest.hasEarlier]).toEqual(['Line 0', true]);
  const earlier = { before: latest.messages[0].number };
  expect((await read(earlier)).messages).toMatchObject([
    { text: 'Look', mine: false, hasPhoto: true },
    { text: 'Thanks', mine: true, hasPhoto: false },
  ]);
  expect(await sharp(await bytesOf(await photo())).metadata()).toMatchObject(SCREEN);

  await user.write({ type: 'person.block', args: { id: friend.userId, name: 'Friend' } });
  expect((await read(earlier)).messages).toMatchObject([{ text: 'Thanks' }]);
  await user.call(roomEndpoints.leave, { params: { roomId } });
  for (const call of [read, photo, () => send('Hello?')]) {
    await expect(call()).rejects.toThrow('Not allowed');
  }
});

test("a calculator reaches no other account's answer", async () => {
  const stranger = await server.addAccount();
  const id = await stranger.saveQuestion();
  await explain(stranger, id);
  await expect(ask(id)).rejects.toThrow('Not allowed');
  await expect(calculator.openAnswer(id)).rejects.toThrow('Not allowed');
  const page = calculator.picture('page', { id, section: 'hint', size: 'M', page: 1 });
  await expect(page).rejects.toThrow('Not allowed');
});

test("the protocol's manual names every call", async () => {
  const manual = await readFile(new URL('../../docs/calculator-protocol.md', import.meta.url));
  for (const { method, path } of Object.values(calculatorEndpoints)) {
    expect(String(manual)).toContain(`${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
  }
});
