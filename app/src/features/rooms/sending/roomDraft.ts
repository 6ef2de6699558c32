import type { Account } from '../../../data/account';

/** What waits in a room's composer. */
export function roomDraft({ drafts }: Account, roomId: string): string {
  const text = drafts.store.getState()[`message:${roomId}`]?.text;
  return typeof text === 'string' ? text : '';
}

export function setRoomDraft({ drafts }: Account, roomId: string, text: string): void {
  drafts.set(`message:${roomId}`, text ? { text } : undefined);
}
