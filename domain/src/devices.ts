import { z } from 'zod';
import { currentPassword } from './accounts';
import { typedCode } from './codes';
import { done, type Endpoint } from './endpoints';
import { answerStyle } from './explanations';
import { id, typedName } from './fields';
import type { Collection } from './writes';

export const CLAIM_CODE = { length: 8, minutes: 10 } as const;
export const STATUS_EVERY_MS = 5 * 60_000;
const OFFLINE_AFTER_MS = 15 * 60_000;
export const DEVICE_NAME_LENGTH = 40;

const deviceName = typedName(DEVICE_NAME_LENGTH, 'Enter a name for the calculator.');

export const PIN_RULE = 'A PIN has 4 to 6 digits.';

/** Text and not a number, since `0042` is a PIN. */
export const pin = z
  .string()
  .overwrite((digits) => digits.normalize('NFKC').replace(/\s/g, ''))
  .regex(/^\d{4,6}$/, PIN_RULE);

export const pinChange = z.enum(['pendingSet', 'pendingChange', 'pendingRemove']);
export type PinChange = z.infer<typeof pinChange>;
export type PinState = 'none' | 'active' | PinChange;

export const readings = z.object({
  batteryPct: z.int().min(0).max(100),
  wifiRssi: z.int().min(-127).max(0).describe('In dBm.'),
  temperatureC: z.number().min(-40).max(125),
});
export type Readings = z.infer<typeof readings>;

/** A calculator, while it is linked to the account. */
export interface Device extends Readings {
  id: string;
  name: string;
  claimedAt: number;
  lastSeenAt: number;
  pinState: PinState;
  /** Of the PIN change that is in force. */
  pinNumber: number;
}

export function isOffline({ lastSeenAt }: Pick<Device, 'lastSeenAt'>, now: number): boolean {
  return now - lastSeenAt > OFFLINE_AFTER_MS;
}

export const textSize = z.enum(['S', 'M', 'L']);
export type TextSize = z.infer<typeof textSize>;
export const DEFAULT_TEXT_SIZE: TextSize = 'M';

export interface AnswerDisplay {
  /** The question's id. */
  id: string;
  deviceTextSize: TextSize;
  setAt: number;
  appliedAt: number | null;
}

export const deviceCollections = {
  devices: {} as Collection<Device>,
  answerDisplays: {} as Collection<AnswerDisplay>,
};

export interface DeviceEvent {
  type: 'pin_switched';
  deviceId: string;
  change: PinChange;
  /** A later change still waits. */
  more: boolean;
}

/** Names one page of a question's answer. */
export const pageAddress = z.object({
  id,
  section: z.enum([...answerStyle.options, 'readAs']),
  size: textSize,
  page: z.coerce.number<number>().int().min(1),
});
export type PageAddress = z.infer<typeof pageAddress>;

const byId = z.object({ id });

export const deviceEndpoints = {
  link: {
    method: 'POST',
    path: '/devices/link',
    summary: 'Links the calculator that shows this claim code',
    access: 'session',
    body: z.object({
      code: typedCode(`Enter the ${CLAIM_CODE.length} characters that the calculator shows.`),
    }),
    reply: z.object({ id, cardGranted: z.boolean() }),
  },
  rename: {
    method: 'PATCH',
    path: '/devices/:id',
    summary: 'Renames a calculator',
    access: 'session',
    params: byId,
    body: z.object({ name: deviceName }),
    reply: done,
  },
  unlink: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: "Cuts a calculator's access and clears its PIN. Its questions stay",
    access: 'session',
    params: byId,
    reply: done,
  },
  changePin: {
    method: 'PUT',
    path: '/devices/:id/pin',
    summary:
      'Sets, changes or removes the PIN, once the calculator acknowledges it. Where there is a PIN, it takes `currentPin` or the `password`',
    access: 'session',
    params: byId,
    body: z.object({
      newPin: pin.nullable(),
      currentPin: pin.optional(),
      password: currentPassword.optional(),
    }),
    reply: z.object({ pinNumber: z.int().describe('Of the change that stays in force for now.') }),
  },
  chooseSize: {
    method: 'PUT',
    path: '/questions/:id/text-size',
    summary: 'Chooses the size at which a calculator next opens this answer',
    access: 'session',
    params: byId,
    body: z.object({ size: textSize }),
    reply: done,
  },
  preview: {
    method: 'GET',
    path: '/questions/:id/pages/:section/:size/:page',
    summary: 'A page of an answer, exactly as a calculator gets it',
    access: 'session',
    params: pageAddress,
    reply: z.object({ count: z.int(), png: z.base64() }),
  },
} as const satisfies Record<string, Endpoint>;
