import { z } from 'zod';
import { pageAddress, pin, pinChange, readings, textSize } from './devices';
import { done, type Endpoint } from './endpoints';
import { answerStyle } from './explanations';
import { id, time } from './fields';
import { messageText, roomNumber, sentMessage } from './messages';
import { questionText } from './questions';
import { uploadPhoto } from './uploads';
import { word } from './words';

/** How many questions or messages one reply brings, for a device with little memory. */
export const CALCULATOR_PAGE = 20;

const changeNumber = z.int32().min(0);

const pinAcknowledgement = z.object({
  pinAck: pinChange,
  at: time.describe('One whose `at` the server has seen is ignored.'),
  number: changeNumber.optional().describe('That of the change, as it was offered.'),
});
export type PinAcknowledgement = z.infer<typeof pinAcknowledgement>;

const claim = z.object({
  id,
  name: z.string(),
  pinRequired: z.boolean(),
  pinOffer: z.object({ change: pinChange, number: changeNumber }).nullable(),
});
/** One link between a calculator and an account. Linking again makes a new one. */
export type Claim = z.infer<typeof claim>;

const listedQuestion = z.object({
  id,
  title: z.string().describe('Its first words, as plain text. Empty for a photo not yet read.'),
  status: z.enum(['saved', 'explaining', 'explained', 'failed']),
  hasAnswer: z.boolean(),
  createdAt: time,
});
export type ListedQuestion = z.infer<typeof listedQuestion>;

const openedAnswer = z.object({
  style: answerStyle.describe('The section to show first.'),
  size: textSize,
  sizeToReport: changeNumber.nullable().describe('The number of a size that is not yet applied.'),
  model: z.string(),
  caveats: z.array(z.enum(['photo_not_read', 'notes_not_applied', 'question_changed'])),
  answeredAt: time,
});
export type OpenedAnswer = z.infer<typeof openedAnswer>;

const listedMessage = sentMessage
  .pick({ id: true, number: true, senderName: true, text: true, sentAt: true })
  .extend({ mine: z.boolean(), hasPhoto: z.boolean() });
export type ListedMessage = z.infer<typeof listedMessage>;

const inClaim = z.object({ claimId: id });
const record = inClaim.extend({ id });
const hasPhoto = z.boolean().default(false).describe('Uploaded beforehand, under the same id.');

/** All that a calculator can ask of the server. What is its owner's lies under the claim's id. */
export const calculatorEndpoints = {
  status: {
    method: 'POST',
    path: '/devices/:id/status',
    summary: 'Reports readings or acknowledges a PIN change, and tells how things stand',
    access: 'calculator',
    params: z.object({ id }),
    body: z.union(
      [
        pinAcknowledgement,
        readings.extend({
          lastSeenAt: z.number().optional().describe("Ignored: the server's time is stored."),
        }),
      ],
      'Send batteryPct, wifiRssi and temperatureC as numbers, or else pinAck and at.',
    ),
    reply: z.object({ serverTime: time, claim: claim.nullable() }),
  },
  claimCode: {
    method: 'POST',
    path: '/devices/:id/claim-code',
    summary: 'Gives an unlinked calculator a code to show, in place of its last one',
    access: 'calculator',
    params: z.object({ id }),
    body: readings,
    reply: z.object({ code: z.string(), expiresAt: time }),
  },
  checkPin: {
    method: 'POST',
    path: '/claims/:claimId/pin-check',
    summary: 'Refuses any PIN but the one in force',
    access: 'calculator',
    params: inClaim,
    body: z.object({ pin }),
    reply: done,
  },
  upload: {
    ...uploadPhoto,
    path: '/claims/:claimId/uploads/:id',
    access: 'calculator',
    params: record,
  },
  capture: {
    method: 'PUT',
    path: '/claims/:claimId/questions/:id',
    summary: 'Saves a question. A repeat changes nothing',
    access: 'calculator',
    params: record,
    body: z.object({ typedText: questionText.default(null), hasPhoto, createdAt: time.default(0) }),
    reply: done,
  },
  questions: {
    method: 'GET',
    path: '/claims/:claimId/questions',
    summary: "A page of the owner's questions, newest first",
    access: 'calculator',
    params: inClaim,
    query: z.object({ skip: z.coerce.number<number>().pipe(z.int32().min(0)).default(0) }),
    reply: z.object({ questions: z.array(listedQuestion), more: z.boolean() }),
  },
  allowance: {
    method: 'GET',
    path: '/claims/:claimId/allowance',
    summary: "What is left of the owner's AI allowance",
    access: 'calculator',
    params: inClaim,
    reply: z.object({ left: z.int(), total: z.int(), resetAt: time }),
  },
  explain: {
    method: 'POST',
    path: '/claims/:claimId/questions/:id/explain',
    summary: "Checks the PIN, spends one unit of the owner's allowance and waits for the answer",
    access: 'calculator',
    params: record,
    body: z.object({ pin: pin.optional(), style: answerStyle.optional() }),
    reply: openedAnswer,
  },
  answer: {
    method: 'GET',
    path: '/claims/:claimId/questions/:id/answer',
    summary: 'Opens an answer: which section to show, and at what size',
    access: 'calculator',
    params: record,
    reply: openedAnswer,
  },
  page: {
    method: 'GET',
    path: '/claims/:claimId/questions/:id/pages/:section/:size/:page',
    summary: 'A page of an answer. The header `Last-Page` tells whether its section ends there',
    access: 'calculator',
    params: inClaim.extend(pageAddress.shape),
    reply: 'image/png',
  },
  reportSize: {
    method: 'POST',
    path: '/claims/:claimId/questions/:id/size-applied',
    summary: 'Reports that an answer is shown at a chosen size. A later choice stays pending',
    access: 'calculator',
    params: record,
    body: z.object({ number: changeNumber }),
    reply: done,
  },
  words: {
    method: 'GET',
    path: '/claims/:claimId/words',
    summary: "The owner's suggestion words, most used first",
    access: 'calculator',
    params: inClaim,
    reply: z.object({ words: z.array(z.object({ id, word: z.string(), useCount: z.int() })) }),
  },
  useWord: {
    method: 'PUT',
    path: '/claims/:claimId/word-uses/:id',
    summary: 'Counts an accepted suggestion, once for each id',
    access: 'calculator',
    params: record,
    body: z.object({ word }),
    reply: done,
  },
  rooms: {
    method: 'GET',
    path: '/claims/:claimId/rooms',
    summary: "The owner's rooms, each with its latest number",
    access: 'calculator',
    params: inClaim,
    reply: z.object({ rooms: z.array(z.object({ id, name: z.string(), number: roomNumber })) }),
  },
  messages: {
    method: 'GET',
    path: '/claims/:claimId/rooms/:roomId/messages',
    summary: 'The latest messages, or those before a number, without those of blocked people',
    access: 'calculator',
    params: inClaim.extend({ roomId: id }),
    query: z.object({ before: z.coerce.number<number>().pipe(roomNumber).optional() }),
    reply: z.object({ messages: z.array(listedMessage), hasEarlier: z.boolean() }),
  },
  send: {
    method: 'PUT',
    path: '/claims/:claimId/rooms/:roomId/messages/:id',
    summary: "Sends a message in the owner's name. A repeat changes nothing",
    access: 'calculator',
    params: record.extend({ roomId: id }),
    body: z.object({ text: messageText.default(''), hasPhoto }),
    reply: done,
  },
  messagePhoto: {
    method: 'GET',
    path: '/claims/:claimId/rooms/:roomId/messages/:id/photo',
    summary: "The calculator copy of a message's photo",
    access: 'calculator',
    params: record.extend({ roomId: id }),
    reply: 'image/png',
  },
} as const satisfies Record<string, Endpoint>;
