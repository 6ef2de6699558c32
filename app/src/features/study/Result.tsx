import type { Standing } from '@sqo/domain/schedule';
import type { ReactElement } from 'react';
import { useServerTime } from '../../session/useServerTime';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { nextReview, OUTCOME_LABELS } from './labels';
import type { Try } from './useTry';

function inWords({ outcome = 'unsolved', help }: Try): string {
  if (outcome === 'unsolved') return OUTCOME_LABELS.unsolved;
  if (outcome === 'hint' && help === 0) return 'Solved on another try';
  return `Solved ${OUTCOME_LABELS[outcome].toLowerCase()}`;
}

/** How a finished question went, and when it comes back. */
export function Result({ go, standing }: { go: Try; standing: Standing }): ReactElement {
  const now = useServerTime();
  return (
    <Row role="status" aria-live="polite" justify="space-between" wrap>
      <Text variant="label">{inWords(go)}</Text>
      <Text variant="detail" color="muted">
        {nextReview(standing, now)}
      </Text>
    </Row>
  );
}
