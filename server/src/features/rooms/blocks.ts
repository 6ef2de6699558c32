import { notAllowed } from '@sqo/domain/refusals';
import { sql } from 'kysely';
import { requireEverOwned } from '../../sync/ownership';
import type { Writer } from '../../sync/push';

/** Only somebody who is, or has written, in one of the user's rooms can be blocked. */
export async function block({ tx, userId }: Writer, blockedId: string): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    with mine as (select room_id from room_members where user_id = ${userId})
    select shown_name(display_name) as name
    from mine join room_members using (room_id) join users on id = user_id where id = ${blockedId}
    union all
    select sender_name from mine join messages using (room_id) where sender_id = ${blockedId}
    limit 1`.execute(tx);
  const [person] = rows;
  if (!person || blockedId === userId) throw notAllowed();
  await tx
    .insertInto('blocks')
    .values({ userId, blockedId, name: person.name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblock({ tx, userId }: Writer, blockedId: string): Promise<void> {
  await requireEverOwned(tx, userId, 'blocks', blockedId);
  await tx
    .deleteFrom('blocks')
    .where((where) => where.and({ userId, blockedId }))
    .execute();
}
