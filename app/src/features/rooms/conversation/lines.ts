import type { Message } from '@sqo/domain/messages';
import { dayNumber } from '../../../ui/dates';

/** After this long, the same person's next message stands apart again. */
const PAUSE_MS = 5 * 60_000;

/** A message with what stands above it in the list. */
export interface Line {
  message: Message;
  startsDay: boolean;
  startsUnread: boolean;
  /** The first of one person's messages in a row, which carries their name. */
  startsRun: boolean;
}

export function linesOf(messages: readonly Message[], firstUnreadId?: string): Line[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || dayNumber(previous.sentAt) < dayNumber(message.sentAt);
    const startsUnread = message.id === firstUnreadId;
    const continues =
      previous?.senderId === message.senderId && message.sentAt - previous.sentAt < PAUSE_MS;
    return { message, startsDay, startsUnread, startsRun: startsDay || startsUnread || !continues };
  });
}
