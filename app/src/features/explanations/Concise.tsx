import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Reading } from '../reading/Reading';
import { CheckBadge } from './CheckBadge';

export function Concise({ explanation }: { explanation: Explanation }): ReactElement {
  return (
    <Panel tone="info">
      <Text variant="label" color="accent">
        Answer
      </Text>
      <Reading text={explanation.concise} />
      <CheckBadge check={explanation.checks.answer} />
    </Panel>
  );
}
