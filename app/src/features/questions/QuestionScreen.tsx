import { answersWording } from '@sqo/domain/answersWording';
import type { AnswerStyle } from '@sqo/domain/explanations';
import type { Question } from '@sqo/domain/questions';
import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountState } from '../../session/contexts';
import { useUser } from '../../session/useUser';
import { dateAndTime } from '../../ui/dates';
import { ErrorText } from '../../ui/ErrorText';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useLargeText } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { useReviewAgain } from '../capture/useReviewAgain';
import { Answer } from '../explanations/Answer';
import { CancelButton } from '../explanations/CancelButton';
import { ExplainBar } from '../explanations/ExplainBar';
import { Failure } from '../explanations/Failure';
import { Progress } from '../explanations/Progress';
import { StyleSelector } from '../explanations/StyleSelector';
import { FailedWrite } from '../outbox/FailedWrite';
import { MissingRecord } from '../outbox/MissingRecord';
import { Filing } from './Filing';
import { QuestionMenu } from './QuestionMenu';
import { QuestionPhoto } from './QuestionPhoto';
import { QuestionWords } from './QuestionWords';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const question = useAccountState((state) => state.tables.questions.get(route.params.id));
  return question ? <QuestionDetail question={question} /> : <MissingRecord kind="Question" />;
}

function QuestionDetail({ question }: { question: Question }): ReactElement {
  const { id, imagePath, status } = question;
  const explanation = useAccountState((state) => state.tables.explanations.get(id));
  const attempt = useAccountState((state) => state.tables.attempts.get(id));
  const defaultStyle = useUser()?.defaultStyle ?? 'hint';
  const [style = defaultStyle, setStyle] = useState<AnswerStyle>();
  const reviewAgain = useReviewAgain(question);
  const explaining = status === 'explaining';
  const answered = explanation !== undefined && answersWording(explanation, question);
  // A move leaves the answer standing, but the new course's notes may be worth another.
  const changed = explanation?.revision !== question.revision;

  const scroller = useRef<ScrollViewInstance>(null);
  const lastSeen = useRef(explanation?.createdAt);
  function scrollToNewAnswer({ nativeEvent }: LayoutChangeEvent): void {
    if (lastSeen.current === explanation?.createdAt) return;
    lastSeen.current = explanation?.createdAt;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.md });
  }

  const label = status === 'failed' ? 'Retry' : explanation ? 'Explain again' : 'Explain';
  const action = explaining ? (
    <CancelButton questionId={id} />
  ) : (
    changed && <ExplainBar questionId={id} label={label} style={style} />
  );
  // In large text a footer scrolls, and would come only after the whole of an earlier answer.
  const large = useLargeText();

  return (
    <Screen
      title="Question"
      subtitle={dateAndTime(question.createdAt)}
      scrollRef={scroller}
      actions={<QuestionMenu question={question} onReviewAgain={() => reviewAgain.run('whole')} />}
      footer={!large && action}
    >
      <FailedWrite lane={id} />
      <Row wrap gap="lg">
        {imagePath ? <QuestionPhoto imagePath={imagePath} small={status !== 'saved'} /> : null}
        <Filing question={question} />
      </Row>
      <ErrorText message={reviewAgain.error} />
      {status === 'failed' && attempt?.failure && (
        <Failure question={question} {...attempt.failure} />
      )}
      {!answered && <QuestionWords question={question} />}
      {explaining && <Progress question={question} attempt={attempt} />}
      {!explaining && !answered && (
        <StyleSelector title="Answer style" value={style} onChange={setStyle} />
      )}
      {large && action}
      {explanation && (
        <View key={explanation.createdAt} onLayout={scrollToNewAnswer}>
          <Answer explanation={explanation} outdated={!answered} />
        </View>
      )}
    </Screen>
  );
}
