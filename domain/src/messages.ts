import { z } from 'zod';
import { id, time, typedText } from './fields';
import { writeRule } from './writes';

export const MESSAGE_LENGTH = 4000;
/** By one member in one room. */
export const MESSAGES_PER_MINUTE = 60;
/** In a room's whole life. Deleting a message counts as another, since it too is kept. */
export const MESSAGES_PER_ROOM = 1_000_000;
/** In all of its rooms together. */
export const MESSAGE_PHOTOS_PER_ACCOUNT = 20_000;
/** How many messages one request brings. */
export const MESSAGE_PAGE = 100;

export const roomNumber = z
  .int()
  .min(0)
  .describe("A place in a room's order. Each message and each deletion takes the next one.");

export const sentMessage = z.object({
  id,
  roomId: id,
  number: roomNumber,
  senderId: id,
  senderName: z.string().describe('As it was when the message was sent.'),
  text: z.string().nullable(),
  imagePath: z.string().nullable(),
  deviceImagePath: z.string().nullable(),
  imageAspect: z.number().nullable().describe("The photo's width over its height."),
  sentAt: time,
});
export type SentMessage = z.infer<typeof sentMessage>;

/** A message as a phone shows it. One that is still in the outbox has no number. */
export type Message = Omit<SentMessage, 'number'> & { number: number | null };

export function messageImagePath(roomId: string, messageId: string): string {
  return `/m/${roomId}/${messageId}.jpg`;
}

export const messageText = typedText(MESSAGE_LENGTH);

export const REPORT_REASONS = {
  bullying: 'Bullying or threats',
  unsuitable: 'Unsuitable words or photo',
  spam: 'Spam or a scam',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;
export const reportReason = z.enum(Object.keys(REPORT_REASONS) as ReportReason[]);

interface Tables {
  messages: Map<string, Message>;
}

export const messageWrites = {
  'message.send': writeRule({
    args: z
      .object({
        id,
        roomId: id,
        text: messageText,
        hasPhoto: z.boolean().describe('Uploaded beforehand, under the same id.'),
        // These two only serve the sender's phone, until the server's own values replace them.
        imageAspect: z.number().positive().nullable().default(null),
        sentAt: time,
      })
      .refine((args) => args.hasPhoto || args.text, {
        error: 'A message needs some text or a photo.',
        path: ['text'],
      }),
    lane: (args) => args.roomId,
    describe: (args) => ({ title: args.hasPhoto ? 'Photo message' : 'Message', text: args.text }),
    photo: (args) =>
      args.hasPhoto ? { id: args.id, path: messageImagePath(args.roomId, args.id) } : null,
    apply({ hasPhoto, ...args }, { messages }: Tables, senderId) {
      if (messages.has(args.id)) return;
      messages.set(args.id, {
        ...args,
        number: null,
        senderId,
        senderName: '',
        text: args.text || null,
        imagePath: hasPhoto ? messageImagePath(args.roomId, args.id) : null,
        deviceImagePath: null,
      });
    },
  }),
  'message.delete': writeRule({
    args: z.object({ id, roomId: id }),
    // Not the room's lane: taking a message back must not wait behind a failed photo.
    lane: (args) => args.id,
    describe: () => ({ title: 'Deleted message' }),
    deletes: true,
    apply: (args, { messages }: Tables) => void messages.delete(args.id),
  }),
  'message.report': writeRule({
    args: z.object({ id, roomId: id, reason: reportReason }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'Reported message', text: REPORT_REASONS[args.reason] }),
    apply() {},
  }),
};
