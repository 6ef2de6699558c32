import { unitsLeft, type Allowance } from '@sqo/domain/allowance';

export function allowanceLeft(allowance: Allowance): string {
  return `${unitsLeft(allowance)} of ${allowance.aiAllowanceTotal} left`;
}
