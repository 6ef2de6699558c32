import { z } from 'zod';
import { typedCode } from './codes';
import { done, type Endpoint } from './endpoints';
import { id } from './fields';
import type { Collection } from './writes';

export const COUPON_CODE_LENGTH = 12;

export type CardStatus = 'available' | 'used' | 'expired';

export interface Card {
  id: string;
  kind: 'coupon' | 'refreshCard';
  title: string;
  status: CardStatus;
  /** What a coupon adds to the allowance. */
  units: number;
  /** Of a used refresh card: what its owner tells the operator. */
  reference: string | null;
  fulfilledAt: number | null;
  expiresAt: number | null;
  createdAt: number;
}

/** A card expires on the instant, though its stored status follows only later. */
export function statusAt(
  { status, expiresAt }: Pick<Card, 'status' | 'expiresAt'>,
  now: number,
): CardStatus {
  return status === 'available' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

export const cardCollections = { cards: {} as Collection<Card> };

export const cardEndpoints = {
  redeem: {
    method: 'POST',
    path: '/cards/redeem',
    summary: "Adds a coupon's card to the account",
    access: 'session',
    body: z.object({ code: typedCode('Enter the code on the coupon.') }),
    reply: z.object({ id }),
  },
  use: {
    method: 'POST',
    path: '/cards/:id/use',
    summary: 'Uses a card: a coupon adds its units, and a refresh card gets its reference',
    access: 'session',
    params: z.object({ id }),
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
