import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Screen } from '../../ui/Screen';
import { wholeQuestion } from '../questions/editor/inputs';
import { MathField } from '../questions/editor/MathField';
import { useNewQuestion } from './useNewQuestion';

export function TypeQuestionScreen({ route }: ScreenProps<'TypeQuestion'>): ReactElement {
  const { form } = useNewQuestion(null, route.params.courseId);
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
      <LeaveGuard when={form.formState.isDirty && !form.busy} />
    </Screen>
  );
}
