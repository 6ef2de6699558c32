import type { Attempt } from '@sqo/domain/explanations';
import type { Question } from '@sqo/domain/questions';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import { useAccountState } from '../../session/contexts';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MaxTextScale } from '../../ui/textScale';
import { useTheme } from '../../ui/theme';

const STAGES = [
  { stage: 'reading', label: 'Reading the photo' },
  { stage: 'solving', label: 'Solving' },
  { stage: 'checking', label: 'Checking the steps' },
] as const;

interface ProgressProps {
  question: Question;
  attempt: Attempt | undefined;
}

/** How far the server has come with an explanation. */
export function Progress({ question, attempt }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const online = useAccountState((state) => state.online);
  const stages = STAGES.slice(question.imagePath && !question.correctedText ? 0 : 1);
  const queued = !attempt || attempt.stage === 'queued';
  const labels = [
    ...(queued ? [placeInLine(attempt?.position)] : []),
    ...stages.map(({ label }) => label),
  ];
  const current = Math.max(
    0,
    stages.findIndex(({ stage }) => stage === attempt?.stage),
  );
  const now = labels[current] ?? '';
  useEffect(() => AccessibilityInfo.announceForAccessibility(now), [now]);

  return (
    <Panel>
      <Stack accessible role="progressbar" aria-label={now}>
        {labels.map((label, at) => (
          <Row key={label} gap="md">
            <MaxTextScale value={1}>
              {at < current && <Icon icon={Check} color="accent" />}
              {at === current && <ActivityIndicator aria-hidden color={colors.accent} />}
              {at > current && <Icon icon={Circle} color="line" />}
            </MaxTextScale>
            <Text color={at === current ? 'ink' : 'muted'} strong={at === current}>
              {label}
            </Text>
          </Row>
        ))}
      </Stack>
      <Text variant="caption" color="muted">
        {advice(online, Boolean(attempt?.readAs))}
      </Text>
    </Panel>
  );
}

function placeInLine(position: number | null | undefined): string {
  if (!position) return 'Waiting for the AI';
  return position === 1 ? 'Next in line' : `Number ${position} in line`;
}

function advice(online: boolean, read: boolean): string {
  if (!online) return 'The server carries on while you are offline. Reconnect to see the answer.';
  if (read) return 'Misread? Cancel, which costs nothing, and correct it.';
  return 'You can leave this screen. The answer will be here.';
}
