import { calculatorCopyPath, thumbnailPath } from '@sqo/domain/photos';
import { sql } from 'kysely';
import type { Db, Tx } from '../../db/connection';
import type { Services } from '../../services';
import { removeLater } from '../uploads/removal';
import { announceChange } from './delivery';

/** Deletes messages with their photos, and returns how many. The caller holds the room's lock. */
export async function deleteMessages(
  services: Pick<Services, 'jobs'>,
  tx: Tx,
  which: { roomId: string } & ({ id: string } | { senderId: string }),
): Promise<number> {
  const deleted = await tx
    .deleteFrom('messages')
    .where((where) => where.and(which))
    .returning(['id', 'imagePath'])
    .execute();
  if (!deleted.length) return 0;

  await sql`
    with room as (
      update rooms set last_number = last_number + ${deleted.length} where id = ${which.roomId}
      returning id, last_number
    )
    insert into deleted_messages (room_id, id, number)
    select room.id, message.id, last_number - ${deleted.length} + place
    from room, unnest(${deleted.map(({ id }) => id)}::uuid[]) with ordinality message (id, place)
  `.execute(tx);
  const files = deleted.flatMap(({ imagePath: path }) =>
    path ? [path, thumbnailPath(path), calculatorCopyPath(path)] : [],
  );
  if (files.length) await removeLater(services, tx, files);
  await announceChange(tx, which.roomId);
  return deleted.length;
}

export async function wasDeleted(db: Db, roomId: string, id: string): Promise<boolean> {
  const tombstone = db
    .selectFrom('deletedMessages')
    .select('id')
    .where((where) => where.and({ roomId, id }));
  return (await tombstone.executeTakeFirst()) !== undefined;
}
