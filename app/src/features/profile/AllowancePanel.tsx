import { unitsLeft } from '@sqo/domain/allowance';
import type { ReactElement } from 'react';
import { useAllowance } from '../../session/useUser';
import { dateAndTime } from '../../ui/dates';
import { Meter } from '../../ui/Meter';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { allowanceLeft } from '../explanations/allowanceLeft';

export function AllowancePanel(): ReactElement {
  const allowance = useAllowance();
  if (!allowance) {
    return (
      <Panel>
        <Text color="muted">Your AI allowance shows here once this phone has synced.</Text>
      </Panel>
    );
  }
  const { aiAllowanceTotal: total, aiAllowanceUsed: used, allowanceResetAt } = allowance;
  const left = unitsLeft(allowance);
  const bonus = Math.min(allowance.aiAllowanceBonus, left);
  return (
    <Panel>
      <Row justify="space-between" align="baseline" wrap stacks>
        <Text variant="label" color="muted">
          AI allowance
        </Text>
        <Text variant="heading">{allowanceLeft(allowance)}</Text>
      </Row>
      <Meter label="Allowance left" value={left} max={total} />
      <Text variant="caption" color="muted">
        {`${used} used · Resets ${dateAndTime(allowanceResetAt)}`}
        {bonus > 0 && `\nIncludes ${bonus} from coupons, kept after the reset.`}
      </Text>
    </Panel>
  );
}
