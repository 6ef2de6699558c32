import type { Card, CardStatus } from '@sqo/domain/cards';
import type { Generated } from 'kysely';
import type { Feed } from '../../sync/pull';

export interface Coupon {
  title: string;
  units: number;
  /** How many more accounts can redeem it, each once. */
  usesLeft: number;
  expiresAt: Date | null;
}

declare module '../../db/tables' {
  interface Tables {
    coupons: Coupon & { codeHash: Buffer };
    cards: Pick<Card, 'kind' | 'title' | 'reference'> & {
      id: Generated<string>;
      userId: string;
      status: Generated<CardStatus>;
      units: Generated<number>;
      codeHash: Buffer | null;
      usedAt: Date | null;
      fulfilledAt: Date | null;
      expiresAt: Date | null;
      createdAt: Date;
    };
  }
}

export const cardFeed: Feed<Card> = {
  from: 'cards where id = change.id and user_id = change.user_id',
  fields: {
    id: 'id',
    kind: 'kind',
    title: 'title',
    status: 'status',
    units: 'units',
    reference: 'reference',
    fulfilledAt: 'ms(fulfilled_at)',
    expiresAt: 'ms(expires_at)',
    createdAt: 'ms(created_at)',
  },
};
