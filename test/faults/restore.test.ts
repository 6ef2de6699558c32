import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { questionImagePath } from '@sqo/domain/questions';
import { expect, onTestFinished, test } from 'vitest';
import { backUp, restore } from '../support/backup';
import { createTestDatabase } from '../support/database';
import { startTestPhone } from '../support/phone';
import { plainJpeg } from '../support/pictures';
import { openSite, startTestServer } from '../support/server';

test('after a restore, a phone refetches, keeps its outbox, and resends what the server lacks', async () => {
  const [site, restored, photo] = [await openSite(), await createTestDatabase(), await plainJpeg()];
  onTestFinished(() => site.close().then(restored.drop));
  const dump = join(site.env.MEDIA_DIR, 'backup.dump');
  const before = await startTestServer({ site });
  const user = await before.signUp();
  const phone = await startTestPhone(before.url, user);
  const old = await phone.capture({ typedText: 'In the backup' });
  await phone.settle();
  await backUp(site.env.DATABASE_URL, dump);

  const courseId = randomUUID();
  await phone.account.write(
    { type: 'course.create', args: { id: courseId, name: 'Later', color: 'red', createdAt: 1 } },
    {
      type: 'note.create',
      args: {
        id: randomUUID(),
        courseId,
        text: 'A later note',
        useForExplanations: true,
        updatedAt: 1,
      },
    },
    { type: 'question.edit', args: { id: old, typedText: 'Edited later' } },
  );
  const takenHere = await phone.capture({ photo, courseId });
  const neverOpened = await user.saveQuestion({ photo });
  await phone.settle();
  phone.host.setOnline(false);
  const queued = await phone.capture({ photo });
  await before.services.media.remove(questionImagePath(user.userId, takenHere));
  await before.close();

  await restore(restored.url, dump);
  const after = await startTestServer({
    site,
    env: { DATABASE_URL: restored.url, PORT: new URL(before.url).port },
  });
  onTestFinished(() => phone.close().then(after.close));
  // The restored feed overtakes the phone's cursor, so that only the epoch gives the restore away.
  const words = Array.from({ length: 20 }, (_, n) => ({
    type: 'word.add',
    args: { id: randomUUID(), word: `word ${n}` },
  }));
  await user.write(...words);

  phone.host.setOnline(true);
  await phone.settle();
  await phone.restart();
  expect([...phone.state.tables.questions.keys()].sort()).toEqual([old, queued].sort());
  expect(phone.state.lacking).toBe(5);

  await phone.account.resendLacking();
  await phone.settle();
  const fresh = await user.fetchAll();
  expect(phone.state).toMatchObject({ lacking: 0, outbox: [] });
  expect(phone.tables).toEqual(fresh);
  expect([fresh.words.size, fresh.notes.size]).toEqual([20, 1]);
  expect(fresh.questions.get(old).typedText).toBe('Edited later');
  expect(fresh.questions.get(takenHere).courseId).toBe(courseId);
  for (const id of [takenHere, neverOpened, queued]) {
    expect((await user.get(fresh.questions.get(id).imagePath)).status).toBe(200);
  }
});
