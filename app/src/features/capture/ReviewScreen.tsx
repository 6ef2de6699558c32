import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { CoursePicker } from '../courses/CoursePicker';
import { textBesidePhoto } from '../questions/editor/inputs';
import { SuggestingFormField } from '../words/SuggestingFormField';
import { PhotoEditor } from './PhotoEditor';
import { useLeaveCapture } from './useLeaveCapture';
import { useNewQuestion } from './useNewQuestion';
import { usePhotoEdits } from './usePhotoEdits';

export function ReviewScreen({ route: { params } }: ScreenProps<'Review'>): ReactElement {
  const edits = usePhotoEdits(params.photo);
  const { form, courseId, setCourseId } = useNewQuestion(edits.photo, params.courseId);
  const leave = useLeaveCapture();
  return (
    <Screen
      title="Review"
      footer={
        <>
          <ErrorText message={form.error} />
          <Row stacks>
            <Button label="Discard" variant="secondary" disabled={form.busy} onPress={leave} />
            <Button
              label="Save"
              grow
              busy={form.busy}
              disabled={edits.busy}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      <PhotoEditor edits={edits} locked={form.busy} />
      <CoursePicker value={courseId} onChange={setCourseId} />
      <SuggestingFormField control={form.control} name="typedText" {...textBesidePhoto} />
      <LeaveGuard when={form.unsaved} />
    </Screen>
  );
}
