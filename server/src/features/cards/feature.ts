import { cardEndpoints, statusAt } from '@sqo/domain/cards';
import { CODE_ALPHABET, inFours } from '@sqo/domain/codes';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import { sql } from 'kysely';
import { dateOn } from '../../clock';
import type { Feature } from '../../feature';
import type { Limit } from '../../http/limits';
import { newCode } from '../../http/secrets';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { grantBonus } from '../allowance/allowance';
import { redeemCoupon } from './coupons';
import { cardFeed } from './tables';

const WRONG_CODES: Limit = { of: 'wrong coupon codes', max: 10, minutes: 15 };

async function spendCard(services: Services, writer: Writer, id: string): Promise<void> {
  const { tx, userId } = writer;
  const card = await tx
    .selectFrom('cards')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirst();
  if (!card) throw notAllowed();
  const status = statusAt(
    { ...card, expiresAt: card.expiresAt?.getTime() ?? null },
    services.clock.now(),
  );
  if (status === 'used') throw new Refusal('conflict', 'This card has been used already.');
  if (status === 'expired') throw new Refusal('conflict', 'This card has expired.');
  const reference = card.kind === 'refreshCard' ? inFours(newCode(CODE_ALPHABET, 8)) : null;
  await tx
    .updateTable('cards')
    .set({ status: 'used', usedAt: dateOn(services.clock), reference })
    .where('id', '=', id)
    .execute();
  if (card.units) await grantBonus(writer, services, card.units);
}

export async function markExpiredCards({ db, clock }: Services): Promise<void> {
  const due = sql<boolean>`status = 'available' and expires_at <= ${dateOn(clock)}`;
  for (const { userId } of await db
    .selectFrom('cards')
    .select('userId')
    .distinct()
    .where(due)
    .execute()) {
    await asUser(db, userId, (tx) =>
      tx
        .updateTable('cards')
        .set({ status: 'expired' })
        .where('userId', '=', userId)
        .where(due)
        .execute(),
    );
  }
}

export function cards(services: Services): Feature {
  const { db, clock, jobs, limits } = services;
  return {
    routes(router) {
      router.add(cardEndpoints.redeem, ({ userId, body }) =>
        limits.guess(WRONG_CODES, userId, () =>
          asUser(db, userId, (tx) => redeemCoupon({ tx, userId }, clock, body.code)),
        ),
      );
      router.add(cardEndpoints.use, async ({ userId, params }) => {
        await asUser(db, userId, (tx) => spendCard(services, { tx, userId }, params.id));
        return {};
      });
    },
    feeds: { cards: cardFeed },
    start: () => jobs.repeat('expire-cards', '37 * * * *', () => markExpiredCards(services)),
  };
}
