import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { accountEndpoints } from '@sqo/domain/accounts';
import { calculatorCopyPath, thumbnailPath } from '@sqo/domain/photos';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { speakProtocol } from '../../dev/calculator/protocol';
import { withClient } from '../../dev/database';
import { READINGS } from '../support/calculator';
import { TestPhone } from '../support/phone';
import { historyOf } from '../support/rooms';
import { openSite, startTestServer } from '../support/server';
import { PASSWORD, userAt } from '../support/user';

const formats = readdirSync(import.meta.dirname).filter((name) => !name.endsWith('.ts'));
const rows = (table) => [...table.values()];

describe.each(formats)('what was stored in format %s', (format) => {
  const folder = `${import.meta.dirname}/${format}`;
  const saved = JSON.parse(readFileSync(`${folder}/saved.json`, 'utf8'));
  const [room] = saved.feed.rooms;
  let site, server, user;

  beforeAll(async () => {
    site = await openSite();
    await withClient(site.env.DATABASE_URL, (client) =>
      client.query(readFileSync(`${folder}/database.sql`, 'utf8')),
    );
    cpSync(`${folder}/media`, site.env.MEDIA_DIR, { recursive: true });
    server = await startTestServer({ site, startAt: saved.savedAt });
    const body = { email: saved.email, password: PASSWORD };
    user = userAt(server.url, await server.api.call(accountEndpoints.signIn, { body }));
  });
  afterAll(() => server.close().then(site.close));

  async function expectPhotosOf(questions, messages) {
    const photos = [...questions, ...messages].map(({ imagePath }) => imagePath);
    const copies = messages.map(({ imagePath }) => calculatorCopyPath(imagePath));
    for (const path of [...photos, ...photos.map(thumbnailPath), ...copies]) {
      expect((await user.get(path)).status, path).toBe(200);
    }
  }

  test('the database and the media folder open whole', async () => {
    const tables = await user.fetchAll();
    for (const [name, expected] of Object.entries(saved.feed)) {
      expect(expected.map(({ id }) => tables[name].get(id))).toMatchObject(expected);
    }
    expect(await historyOf(user, room)).toMatchObject(saved.messages);
    await expectPhotosOf(saved.feed.questions, saved.messages);
    const claim = await speakProtocol({ fetch }, server.url, saved.calculator).sync(READINGS);
    expect(claim.id).toBe(saved.calculator.claimId);
  });

  test('the phone opens offline, and its outbox arrives whole', async () => {
    const phone = new TestPhone(server.url);
    onTestFinished(() => phone.close());
    const { storage, keychain } = phone.host;
    await keychain.write(saved.phone.keychain.replace(saved.phone.serverUrl, server.url));
    await (await storage.open(saved.userId)).records.commit(saved.phone.records);
    for (const { name, base64 } of saved.phone.files) {
      storage.accounts.get(saved.userId).files.set(name, Buffer.from(base64, 'base64'));
    }
    const expectAllWork = ({ questions, notes, words, reviewLogs }) => {
      expect(
        rows(questions)
          .map(({ typedText }) => typedText)
          .sort(),
      ).toEqual(['Saved on the server', 'Still in the outbox']);
      expect(rows(notes)).toMatchObject([{ text: 'Edited offline' }]);
      expect(rows(words)).toMatchObject([{ useCount: 1 }]);
      expect(rows(reviewLogs)).toMatchObject([
        { entries: [{ event: 'hint' }, { event: 'unaided' }] },
      ]);
    };

    phone.host.setOnline(false);
    await phone.restart();
    await expect
      .poll(() => phone.state.tables.reviewLogs.get(saved.feed.questions[0].id)?.entries)
      .toHaveLength(2);
    expectAllWork(phone.state.tables);

    phone.host.setOnline(true);
    await phone.settle();
    const [fresh, messages] = [await user.fetchAll(), await historyOf(user, room)];
    expect(phone.state.outbox).toEqual([]);
    expectAllWork(fresh);
    expect(messages.map(({ text }) => text)).toEqual(['Sent', 'Queued']);
    await expectPhotosOf(rows(fresh.questions), messages);
  });
});
