export interface Allowance {
  /** This period's units, the bonus included. */
  aiAllowanceTotal: number;
  aiAllowanceUsed: number;
  /** Units from coupons. They are spent last, and what is left of them survives the reset. */
  aiAllowanceBonus: number;
  allowanceResetAt: number;
  allowancePerPeriod: number;
  allowancePeriodMs: number;
}

export function unitsLeft(allowance: Allowance): number {
  return Math.max(0, allowance.aiAllowanceTotal - allowance.aiAllowanceUsed);
}

/** The allowance as it stands at `now`: the same object, unless a reset has come due. */
export function allowanceAt(allowance: Allowance, now: number): Allowance {
  const { allowanceResetAt, allowancePerPeriod, allowancePeriodMs } = allowance;
  if (now < allowanceResetAt) return allowance;
  const bonus = Math.min(allowance.aiAllowanceBonus, unitsLeft(allowance));
  const periods = Math.floor((now - allowanceResetAt) / allowancePeriodMs) + 1;
  return {
    aiAllowanceTotal: allowancePerPeriod + bonus,
    aiAllowanceUsed: 0,
    aiAllowanceBonus: bonus,
    allowanceResetAt: allowanceResetAt + periods * allowancePeriodMs,
    allowancePerPeriod,
    allowancePeriodMs,
  };
}
