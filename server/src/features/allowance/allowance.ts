import { allowanceAt, type Allowance } from '@sqo/domain/allowance';
import { HOUR } from '../../clock';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Writer } from '../../sync/push';

type Rules = Pick<Services, 'settings' | 'clock'>;

function periodMs(settings: Settings): number {
  return settings.ALLOWANCE_PERIOD_HOURS * HOUR;
}

/** A new account's columns. Its periods count from midnight in the server's time zone. */
export function firstAllowance({ settings, clock }: Rules): {
  aiAllowanceTotal: number;
  allowanceResetAt: Date;
} {
  const now = clock.now();
  const sinceMidnight = now - new Date(now).setHours(0, 0, 0, 0);
  return {
    aiAllowanceTotal: settings.ALLOWANCE_UNITS,
    allowanceResetAt: new Date(now - (sinceMidnight % periodMs(settings)) + periodMs(settings)),
  };
}

/** The allowance's part of the user's feed. */
export function allowanceFields(settings: Settings): Record<keyof Allowance, string> {
  return {
    aiAllowanceTotal: 'ai_allowance_total',
    aiAllowanceUsed: 'ai_allowance_used',
    aiAllowanceBonus: 'ai_allowance_bonus',
    allowanceResetAt: 'ms(allowance_reset_at)',
    allowancePerPeriod: `coalesce(allowance_per_period, ${settings.ALLOWANCE_UNITS})`,
    allowancePeriodMs: String(periodMs(settings)),
  };
}

/** Stores a reset that has come due. Call it under the user's lock before changing the counters. */
export async function currentAllowance(
  { tx, userId }: Writer,
  { settings, clock }: Rules,
): Promise<Allowance> {
  const user = await tx
    .selectFrom('users')
    .select([
      'aiAllowanceTotal',
      'aiAllowanceUsed',
      'aiAllowanceBonus',
      'allowanceResetAt',
      'allowancePerPeriod',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const stored: Allowance = {
    ...user,
    allowanceResetAt: user.allowanceResetAt.getTime(),
    allowancePerPeriod: user.allowancePerPeriod ?? settings.ALLOWANCE_UNITS,
    allowancePeriodMs: periodMs(settings),
  };
  const current = allowanceAt(stored, clock.now());
  if (current !== stored) {
    const { allowancePerPeriod, allowancePeriodMs, allowanceResetAt, ...counters } = current;
    await tx
      .updateTable('users')
      .set({ ...counters, allowanceResetAt: new Date(allowanceResetAt) })
      .where('id', '=', userId)
      .execute();
  }
  return current;
}

/** Adds units that survive the reset. */
export async function grantBonus(writer: Writer, rules: Rules, units: number): Promise<void> {
  const { aiAllowanceTotal, aiAllowanceBonus } = await currentAllowance(writer, rules);
  await writer.tx
    .updateTable('users')
    .set({ aiAllowanceTotal: aiAllowanceTotal + units, aiAllowanceBonus: aiAllowanceBonus + units })
    .where('id', '=', writer.userId)
    .execute();
}

/** Sets the units of this and later periods; null for the server's default. Bonus units stay. */
export async function setUnitsPerPeriod(
  writer: Writer,
  rules: Rules,
  units: number | null,
): Promise<void> {
  const allowance = await currentAllowance(writer, rules);
  const { aiAllowanceUsed, aiAllowanceTotal, aiAllowanceBonus } = allowance;
  const spentBeforeBonus = Math.min(aiAllowanceUsed, aiAllowanceTotal - aiAllowanceBonus);
  await writer.tx
    .updateTable('users')
    .set({
      allowancePerPeriod: units,
      aiAllowanceTotal:
        Math.max(units ?? rules.settings.ALLOWANCE_UNITS, spentBeforeBonus) + aiAllowanceBonus,
    })
    .where('id', '=', writer.userId)
    .execute();
}
