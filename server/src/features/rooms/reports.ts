import type { ReportReason } from '@sqo/domain/messages';
import { notAllowed } from '@sqo/domain/refusals';
import type { ArgsOf } from '@sqo/domain/sync';
import { dateOn } from '../../clock';
import type { Db } from '../../db/connection';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';
import type { Writer } from '../../sync/push';
import { lockRoom, requireMember } from './access';
import { deleteMessages, wasDeleted } from './deleting';

const REPORTS: Limit = { of: 'reports', max: 30, minutes: 60 };

export interface Report {
  id: string;
  createdAt: Date;
  reason: ReportReason;
  roomName: string;
  messageId: string;
  senderEmail: string;
  reporterEmail: string;
  /** As it was reported, even if the message has been deleted since. */
  text: string | null;
  /** In the media folder, for as long as the message stands. */
  imagePath: string | null;
}

export async function reportMessage(
  { clock, limits }: Pick<Services, 'clock' | 'limits'>,
  { tx, userId }: Writer,
  { id, roomId, reason }: ArgsOf<'message.report'>,
): Promise<void> {
  await requireMember(tx, roomId, userId);
  const message = await tx
    .selectFrom('messages')
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select(['messages.id as messageId', 'name as roomName', 'senderId', 'text'])
    .where('messages.id', '=', id)
    .where('roomId', '=', roomId)
    .executeTakeFirst();
  if (!message && (await wasDeleted(tx, roomId, id))) return;
  if (!message) throw notAllowed();
  await limits.count(REPORTS, userId, tx);
  await tx
    .insertInto('reports')
    .values({ ...message, reporterId: userId, reason, createdAt: dateOn(clock) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The reports that the operator has yet to deal with, oldest first. */
export function listReports(db: Db): Promise<Report[]> {
  return db
    .selectFrom('reports')
    .innerJoin('users as sender', 'sender.id', 'reports.senderId')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('messages', 'messages.id', 'messageId')
    .select(['reports.id', 'reports.createdAt', 'reason', 'roomName', 'messageId'])
    .select(['sender.email as senderEmail', 'reporter.email as reporterEmail'])
    .select(['reports.text', 'imagePath'])
    .orderBy('reports.createdAt')
    .execute();
}

/** Closes a report and leaves its message. False if there is no such report. */
export async function dismissReport(db: Db, id: string): Promise<boolean> {
  const { numDeletedRows } = await db.deleteFrom('reports').where('id', '=', id).executeTakeFirst();
  return numDeletedRows > 0;
}

/** Deletes anybody's message and closes its reports. False if there was neither. */
export function removeMessage(
  services: Pick<Services, 'db' | 'jobs'>,
  id: string,
): Promise<boolean> {
  return services.db.transaction().execute(async (tx) => {
    const byId = tx.selectFrom('messages').select(['id', 'roomId']).where('id', '=', id);
    const message = await byId.executeTakeFirst();
    if (message) {
      await lockRoom(tx, message.roomId);
      await deleteMessages(services, tx, message);
    }
    const closed = await tx.deleteFrom('reports').where('messageId', '=', id).executeTakeFirst();
    return message !== undefined || closed.numDeletedRows > 0;
  });
}
