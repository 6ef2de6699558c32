import type { ReactElement } from 'react';
import { useAllowance } from '../../session/useUser';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { allowanceLeft } from './allowanceLeft';

/** Also tells the allowance, while no Explain button does. */
export function AnswerHeading({ outdated }: { outdated: boolean }): ReactElement {
  const allowance = useAllowance();
  return (
    <>
      <Divider />
      <Row justify="space-between" align="baseline" wrap>
        <Text role="heading" aria-level={2} variant="heading">
          {outdated ? 'Earlier solution' : 'Solution'}
        </Text>
        {allowance && !outdated && (
          <Text variant="caption" color="muted">
            {`AI allowance: ${allowanceLeft(allowance)}`}
          </Text>
        )}
      </Row>
    </>
  );
}
