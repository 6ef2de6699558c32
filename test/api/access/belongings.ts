import { randomUUID } from 'node:crypto';
import { cardEndpoints } from '@sqo/domain/cards';
import { deviceEndpoints } from '@sqo/domain/devices';
import { sync, type Write } from '@sqo/domain/sync';
import { issueCoupon } from '@sqo/server/features/cards/coupons';
import { linkedCalculator, type TestCalculator } from '../../support/calculator';
import { explain } from '../../support/explaining';
import { plainJpeg } from '../../support/pictures';
import { joinRoom, roomOf, say } from '../../support/rooms';
import type { TestServer } from '../../support/server';
import type { TestUser } from '../../support/user';

/** An account with one record of every kind, each made when it is first asked for. */
export interface Belongings {
  user: TestUser;
  calculator(): Promise<TestCalculator>;
  ids: Record<string, () => Promise<string>>;
}

function once<T>(make: () => Promise<T>): () => Promise<T> {
  let made: Promise<T> | undefined;
  return () => (made ??= make());
}

function underNewId(make: (id: string) => Promise<unknown>): () => Promise<string> {
  const id = randomUUID();
  return once(() => make(id).then(() => id));
}

export async function newBelongings(server: TestServer): Promise<Belongings> {
  const user = await server.addAccount();
  const photo = await plainJpeg();
  const calculator = once(() => linkedCalculator(server, user));
  const room = once(() => roomOf([user]));
  const written = (write: (id: string) => Promise<Write> | Write) =>
    underNewId(async (id) => user.write(await write(id)));

  const course = written((id) => ({
    type: 'course.create',
    args: { id, name: 'Physics', color: 'red', createdAt: 1 },
  }));
  const classmate = once(async () => {
    const other = await server.addAccount();
    await joinRoom(other, (await room()).code);
    return other;
  });

  const ids: Belongings['ids'] = {
    course,
    account: async () => user.userId,
    room: async () => (await room()).id,
    classmate: async () => (await classmate()).userId,
    device: async () => (await calculator()).id,
    claim: async () => (await calculator()).claimId,
    upload: underNewId((id) => user.upload(id, photo)),
    word: written((id) => ({ type: 'word.add', args: { id, word: 'mole' } })),
    message: once(async () => say(user, await room(), 'Look', photo)),
    reply: once(async () => say(await classmate(), await room(), 'Thanks')),
    note: written(async (id) => ({
      type: 'note.create',
      args: {
        id,
        courseId: await course(),
        text: 'Use SI',
        useForExplanations: true,
        updatedAt: 1,
      },
    })),
    write: underNewId((id) =>
      user.call(sync, { body: { writes: [{ id, type: 'profile.edit', args: {} }] } }),
    ),
    question: once(async () => {
      const id = await user.saveQuestion({ photo });
      await explain(user, id);
      await user.call(deviceEndpoints.chooseSize, { params: { id }, body: { size: 'L' } });
      return id;
    }),
    blocked: once(async () => {
      const { userId: id } = await classmate();
      await user.write({ type: 'person.block', args: { id, name: 'Classmate' } });
      return id;
    }),
    card: once(async () => {
      const coupon = { title: 'Five more', units: 5, usesLeft: 1, expiresAt: null };
      const body = { code: await issueCoupon(server.db, coupon) };
      return (await user.call(cardEndpoints.redeem, { body })).id;
    }),
  };
  return { user, calculator, ids };
}

/** Returns a way to read every row, of any table, and every file that names one of these ids. */
export async function watchRecords({ db, services }: TestServer, ids: string[]) {
  const pattern = ids.join('|');
  const everyRow = (await db.introspection.getTables())
    .filter(({ schema }) => schema === 'public')
    .map(({ name }) => `select t::text as line from ${name} t`)
    .join(' union all ');
  const query = `select line from (${everyRow}) lines where line like any($1) order by line`;
  return async () => {
    const { rows } = await services.pool.query(query, [ids.map((id) => `%${id}%`)]);
    const files = [];
    for await (const file of services.media.list()) if (file.path.match(pattern)) files.push(file);
    return { rows, files };
  };
}
