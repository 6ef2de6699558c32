import type { Message } from '@sqo/domain/messages';
import { Refusal } from '@sqo/domain/refusals';
import { roomEndpoints } from '@sqo/domain/rooms';
import type { Account } from './account';
import { entryOf } from './outbox';

/** A photo that the phone keeps already, under the id that its message will have. */
export interface KeptPhoto {
  id: string;
  aspect: number;
}

/** Resolves once the message is on disk and shown. */
export function sendMessage(
  account: Account,
  roomId: string,
  text: string,
  photo?: KeptPhoto,
): Promise<void> {
  return account.write({
    type: 'message.send',
    args: {
      id: photo?.id ?? account.newId(),
      roomId,
      text,
      hasPhoto: photo !== undefined,
      imageAspect: photo?.aspect,
      sentAt: Date.now() + account.store.getState().clockOffset,
    },
  });
}

/** An unconfirmed message is deleted on the server too, since only its reply may have been lost. */
export async function deleteMessage(account: Account, { id, roomId }: Message): Promise<void> {
  const entry = entryOf(account.store.getState().outbox, id);
  if (entry) await account.discard(entry.id);
  await account.write({ type: 'message.delete', args: { id, roomId } });
}

/** Gives up what is still unsent there. */
export async function leaveRoom(account: Account, roomId: string): Promise<void> {
  await account.api.call(roomEndpoints.leave, { params: { roomId } }).catch((error: unknown) => {
    const hasLeft = error instanceof Refusal && error.body.error === 'not_allowed';
    if (!hasLeft) throw error;
  });
  for (const { id, lane } of account.store.getState().outbox) {
    if (lane === roomId) await account.discard(id);
  }
  await account.sync.now();
}
