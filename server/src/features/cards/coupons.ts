import { COUPON_CODE_LENGTH } from '@sqo/domain/cards';
import { CODE_ALPHABET, inFours } from '@sqo/domain/codes';
import { Refusal } from '@sqo/domain/refusals';
import { dateOn, type Clock } from '../../clock';
import type { Db } from '../../db/connection';
import { newCode, sha256 } from '../../http/secrets';
import type { Writer } from '../../sync/push';
import type { Coupon } from './tables';

/** Returns the new coupon's code, of which only a hash is stored. */
export async function issueCoupon(db: Db, coupon: Coupon): Promise<string> {
  const code = newCode(CODE_ALPHABET, COUPON_CODE_LENGTH);
  await db
    .insertInto('coupons')
    .values({ ...coupon, codeHash: sha256(code) })
    .execute();
  return inFours(code);
}

function badCode(message: string): Refusal {
  return new Refusal('invalid', message, { field: 'code' });
}

export async function redeemCoupon(
  { tx, userId }: Writer,
  clock: Clock,
  code: string,
): Promise<{ id: string }> {
  const codeHash = sha256(code);
  const coupon = await tx
    .selectFrom('coupons')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!coupon) throw badCode('This code is not valid. Check it and try again.');
  const { usesLeft, ...terms } = coupon;
  if (terms.expiresAt && terms.expiresAt <= dateOn(clock))
    throw badCode('This coupon has expired.');
  const card = await tx
    .insertInto('cards')
    .values({ ...terms, userId, kind: 'coupon', createdAt: dateOn(clock) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!card) throw badCode('You have redeemed this code already.');
  if (!usesLeft) throw badCode('This code has been used up.');
  await tx
    .updateTable('coupons')
    .set({ usesLeft: usesLeft - 1 })
    .where('codeHash', '=', codeHash)
    .execute();
  return card;
}
