import type { Question, QuestionStatus } from '@sqo/domain/questions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ComponentProps, ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Badge } from '../../ui/Badge';

export const STATUS_BADGES: Record<QuestionStatus, ComponentProps<typeof Badge>> = {
  saved: { label: 'Saved' },
  explaining: { label: 'Explaining', tone: 'warning', icon: Hourglass },
  explained: { label: 'Explained', tone: 'info', icon: Lightbulb },
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
};

/** A question's status or, until the server has the question, how its upload stands. */
export function StatusBadge({ question }: { question: Question }): ReactElement {
  const online = useAccountState((state) => state.online);
  const unsent = useAccountState(({ outbox }) =>
    outbox.find(({ lane, type }) => lane === question.id && type === 'question.create'),
  );
  if (!unsent) return <Badge {...STATUS_BADGES[question.status]} />;
  if (unsent.failure) return <Badge label="Upload failed" tone="danger" icon={CloudAlert} />;
  return <Badge label={online ? 'Uploading' : 'Waiting to upload'} icon={CloudUpload} />;
}
