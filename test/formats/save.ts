// Saves a database, a media folder and a phone in today's formats, for every later release to open:
//   node --import tsx test/formats/save.ts NAME
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { cardEndpoints } from '@sqo/domain/cards';
import { issueCoupon } from '@sqo/server/features/cards/coupons';
import { linkedCalculator } from '../support/calculator';
import { explain } from '../support/explaining';
import { startTestPhone } from '../support/phone';
import { plainJpeg } from '../support/pictures';
import { historyOf, roomOf, say, sayOn } from '../support/rooms';
import { startTestServer } from '../support/server';

const folder = `${import.meta.dirname}/${process.argv[2]}`;
mkdirSync(folder);
const server = await startTestServer();
const [user, photo, now] = [
  await server.signUp('student@example.com'),
  await plainJpeg(),
  Date.now(),
];

const courseId = randomUUID();
const note = {
  id: randomUUID(),
  courseId,
  text: 'Factor first',
  useForExplanations: true,
  updatedAt: now,
};
await user.write(
  { type: 'course.create', args: { id: courseId, name: 'Algebra', color: 'teal', createdAt: now } },
  { type: 'note.create', args: note },
  { type: 'word.add', args: { id: randomUUID(), word: 'derivative' } },
);
const questionId = await user.saveQuestion({ courseId, photo, typedText: 'Saved on the server' });
await explain(user, questionId);
await user.write({ type: 'review.log', args: { questionId, event: 'hint', at: now } });
const room = await roomOf([user]);
await say(user, room, 'Sent', photo);
const calculator = await linkedCalculator(server, user, '0042');
const code = await issueCoupon(server.db, {
  title: 'Exam week',
  units: 5,
  usesLeft: 1,
  expiresAt: null,
});
await user.call(cardEndpoints.redeem, { body: { code } });

const phone = await startTestPhone(server.url, user);
await phone.account.chat.catchUp();
phone.host.setOnline(false);
await phone.capture({ courseId, photo, typedText: 'Still in the outbox' });
await sayOn(phone, room, 'Queued', photo);
await phone.account.write(
  { type: 'note.edit', args: { ...note, text: 'Edited offline', baseText: note.text } },
  { type: 'word.use', args: { word: 'derivative' } },
  { type: 'review.log', args: { questionId, event: 'unaided', at: now + 1 } },
);
await phone.close();

const { records, files } = phone.host.storage.accounts.get(user.userId)!;
const saved = {
  savedAt: Date.now(),
  userId: user.userId,
  email: user.email,
  calculator: { id: calculator.id, secret: calculator.secret, claimId: calculator.claimId },
  feed: Object.fromEntries(
    Object.entries(await user.fetchAll()).map(([name, table]) => [name, [...table.values()]]),
  ),
  messages: await historyOf(user, room),
  phone: {
    keychain: await phone.host.keychain.read(),
    serverUrl: server.url,
    records: [...records].flatMap(([collection, table]) =>
      [...table].map(([id, json]) => ({ collection, id, json })),
    ),
    files: [...files].map(([name, bytes]) => ({ name, base64: bytes.toString('base64') })),
  },
};
writeFileSync(`${folder}/saved.json`, `${JSON.stringify(saved, null, 2)}\n`);

const { DATABASE_URL, MEDIA_DIR } = server.services.settings;
const options = ['--no-owner', '--no-privileges', '--inserts', '--exclude-schema=pgboss'];
const dump = execFileSync('pg_dump', [...options, DATABASE_URL], { encoding: 'utf8' });
// Without psql's own commands, any client can load it.
writeFileSync(
  `${folder}/database.sql`,
  dump.replace(/^(\\(un)?restrict .*|--\n-- .*\n--)\n+/gm, ''),
);
for (const shelf of ['q', 'm'])
  cpSync(`${MEDIA_DIR}/${shelf}`, `${folder}/media/${shelf}`, { recursive: true });
await server.close();
