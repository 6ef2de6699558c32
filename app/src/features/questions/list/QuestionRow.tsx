import { useNavigation } from '@react-navigation/native';
import type { Question } from '@sqo/domain/questions';
import Calculator from 'lucide-react-native/icons/calculator';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactElement } from 'react';
import { useAccount } from '../../../session/contexts';
import { usePicture } from '../../../session/usePicture';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Thumbnail } from '../../../ui/Thumbnail';
import { useAction } from '../../../ui/useAction';
import { CourseLabel } from '../../courses/CourseLabel';
import { useAnswerAhead } from '../../explanations/useAnswerAhead';
import { PendingBadge } from '../../outbox/PendingBadge';
import { useUnsent } from '../../outbox/useUnsent';
import { StatusBadge } from '../StatusBadge';
import { TypedMath } from '../TypedMath';

interface QuestionRowProps {
  question: Question;
  /** Leaves out the course's name. */
  withinCourse?: boolean;
  /** True or false while several questions are being chosen. */
  selected?: boolean;
  /** A long press calls it too, which is how choosing starts. */
  onToggle?: (id: string) => void;
}

/** Shows the question's first words, and never any of its answer. */
export const QuestionRow = memo(function QuestionRow({
  question,
  withinCourse,
  selected,
  onToggle,
}: QuestionRowProps): ReactElement {
  const { id, imagePath } = question;
  const navigation = useNavigation();
  const uri = usePicture(imagePath, 'thumbnail');
  const unsent = useUnsent(id);
  const retry = useAction(useAccount().retry);
  const prepareAnswer = useAnswerAhead(id);
  const words =
    question.correctedText || question.typedText || question.readAs || question.recognisedText;
  const date = dayName(question.createdAt);
  const fromCalculator = question.source === 'calculator';
  const icon = imagePath ? ImageIcon : fromCalculator ? Calculator : PencilLine;
  const choosing = selected !== undefined;
  const toggle = onToggle && (() => onToggle(id));
  return (
    <ListRow
      kind={choosing ? 'checkbox' : 'button'}
      selected={selected}
      onPress={choosing ? toggle : () => navigation.navigate('Question', { id })}
      onLongPress={toggle}
      onTouch={prepareAnswer}
      leading={<Thumbnail uri={uri ?? undefined} icon={uri === null ? icon : undefined} />}
      action={
        unsent?.failure &&
        !choosing && <Button label="Retry" variant="quiet" onPress={() => retry.run(unsent.id)} />
      }
    >
      {words ? (
        <TypedMath text={words} maxLength={60} />
      ) : (
        <Text color="muted">Photo question</Text>
      )}
      <Row wrap>
        {withinCourse ? (
          <Text variant="caption" color="muted">
            {date}
          </Text>
        ) : (
          <CourseLabel id={question.courseId} detail={date} />
        )}
        <StatusBadge question={question} />
        {fromCalculator && <Badge icon={Calculator} label="Calculator" />}
        {unsent && unsent.type !== 'question.create' && <PendingBadge lane={id} />}
      </Row>
      <ErrorText message={retry.error} />
    </ListRow>
  );
});
