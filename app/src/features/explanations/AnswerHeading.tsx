import type { ReactElement, ReactNode } from 'react';
import { useAllowance } from '../../session/useUser';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { allowanceLeft } from './allowanceLeft';

interface AnswerHeadingProps {
  outdated: boolean;
  action: ReactNode;
}

/** Also tells the allowance, while no Explain button does. */
export function AnswerHeading({ outdated, action }: AnswerHeadingProps): ReactElement {
  const allowance = useAllowance();
  return (
    <>
      <Divider />
      <Row justify="space-between" wrap>
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="heading">
            {outdated ? 'Earlier solution' : 'Solution'}
          </Text>
          {allowance && !outdated && (
            <Text variant="caption" color="muted">
              {`AI allowance: ${allowanceLeft(allowance)}`}
            </Text>
          )}
        </Stack>
        {action}
      </Row>
    </>
  );
}
