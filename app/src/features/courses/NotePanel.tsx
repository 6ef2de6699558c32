import { useNavigation } from '@react-navigation/native';
import type { Note } from '@sqo/domain/courses';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { Badge } from '../../ui/Badge';
import { dayName } from '../../ui/dates';
import { Divider } from '../../ui/Divider';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';
import { FailedWrite } from '../outbox/FailedWrite';
import { PendingBadge } from '../outbox/PendingBadge';
import { EverydayText } from '../questions/EverydayText';

interface NotePanelProps {
  note: Note;
  /** It is switched on, but newer notes take up the room. */
  leftOut: boolean;
}

export function NotePanel({ note, leftOut }: NotePanelProps): ReactElement {
  const { id, courseId } = note;
  const navigation = useNavigation();
  const { write } = useAccount();
  const toggle = useAction((useForExplanations: boolean) =>
    write({ type: 'note.use', args: { id, useForExplanations } }),
  );
  return (
    <Panel>
      <Touchable
        feedback="fade"
        accessibilityHint="Edits the note"
        onPress={() => navigation.navigate('Note', { courseId, id })}
      >
        <Stack gap="xs">
          <EverydayText text={note.text} maxLength={140} />
          <Row wrap>
            <Icon icon={Pencil} size={13} />
            <Text variant="caption" color="muted">
              {dayName(note.updatedAt)}
            </Text>
            {leftOut && <Badge tone="warning" label="Left out" />}
            <PendingBadge lane={id} />
          </Row>
        </Stack>
      </Touchable>
      <FailedWrite lane={id} />
      <ErrorText message={toggle.error} />
      <Stack gap="xs" style={{ marginBottom: -space.sm }}>
        <Divider />
        <SwitchRow
          label="Use for explanations"
          value={note.useForExplanations}
          onChange={toggle.run}
        />
      </Stack>
    </Panel>
  );
}
