import { unitsLeft, type Allowance } from '@sqo/domain/allowance';
import { Refusal } from '@sqo/domain/refusals';
import type { Services } from '../../services';
import type { Writer } from '../../sync/push';
import { currentAllowance, grantBonus } from '../allowance/allowance';

export type Rules = Pick<Services, 'settings' | 'clock'>;

/** Where a reserved unit came from, and so where a refund goes. */
interface Unit {
  periodEnd: Date;
  fromBonus: boolean;
}

async function setUsed({ tx, userId }: Writer, aiAllowanceUsed: number): Promise<void> {
  await tx.updateTable('users').set({ aiAllowanceUsed }).where('id', '=', userId).execute();
}

export async function requireUnit(rules: Rules, writer: Writer): Promise<Allowance> {
  const allowance = await currentAllowance(writer, rules);
  if (unitsLeft(allowance) > 0) return allowance;
  throw new Refusal('no_allowance', 'No explanations are left until your allowance resets.');
}

export async function takeUnit(rules: Rules, writer: Writer): Promise<Unit> {
  const allowance = await requireUnit(rules, writer);
  await setUsed(writer, allowance.aiAllowanceUsed + 1);
  return {
    periodEnd: new Date(allowance.allowanceResetAt),
    fromBonus: unitsLeft(allowance) <= allowance.aiAllowanceBonus,
  };
}

/** A unit of an earlier period has lapsed with it, unless it came from a coupon. */
export async function refundUnit(rules: Rules, writer: Writer, unit: Unit): Promise<void> {
  const { allowanceResetAt, aiAllowanceUsed } = await currentAllowance(writer, rules);
  if (allowanceResetAt === unit.periodEnd.getTime()) {
    await setUsed(writer, Math.max(0, aiAllowanceUsed - 1));
  } else if (unit.fromBonus) await grantBonus(writer, rules, 1);
}
