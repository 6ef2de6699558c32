import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Screen } from '../../ui/Screen';
import { CoursePicker } from '../courses/CoursePicker';
import { wholeQuestion } from '../questions/editor/inputs';
import { MathField } from '../questions/editor/MathField';
import { useNewQuestion } from './useNewQuestion';

export function TypeQuestionScreen({ route }: ScreenProps<'TypeQuestion'>): ReactElement {
  const { form, courseId, setCourseId } = useNewQuestion(null, route.params.courseId);
  return (
    <Screen
      title="Type a question"
      footer={
        <>
          <ErrorText message={form.error} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <MathField control={form.control} name="typedText" {...wholeQuestion} />
      <CoursePicker value={courseId} onChange={setCourseId} />
      <LeaveGuard when={form.unsaved} />
    </Screen>
  );
}
