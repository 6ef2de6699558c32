import { useNavigation } from '@react-navigation/native';
import { NEEDS_CONTENT, questionText, type Question } from '@sqo/domain/questions';
import { Refusal } from '@sqo/domain/refusals';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccount, useAccountState } from '../../../session/contexts';
import { useDraftForm } from '../../../session/useDraftForm';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { LeaveGuard } from '../../../ui/LeaveGuard';
import { Screen } from '../../../ui/Screen';
import { MissingRecord } from '../../outbox/MissingRecord';
import { SuggestingFormField } from '../../words/SuggestingFormField';
import { QuestionPhoto } from '../QuestionPhoto';
import { asTyped } from './asTyped';
import { textBesidePhoto, wholeQuestion } from './inputs';
import { MathField } from './MathField';

const texts = z.object({ typedText: questionText, correctedText: questionText });

export function EditQuestionScreen({ route }: ScreenProps<'EditQuestion'>): ReactElement {
  const { id, part } = route.params;
  const question = useAccountState((state) => state.tables.questions.get(id));
  if (!question) return <MissingRecord kind="Question" />;
  return <Editor question={question} correcting={part === 'reading' && !!question.imagePath} />;
}

interface EditorProps {
  question: Question;
  /** Whether the photo's own words are edited, and not only the text typed beside it. */
  correcting: boolean;
}

function Editor({ question, correcting }: EditorProps): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  // Only what differs from this is written, so a change from another phone is not undone.
  const [opened] = useState(question);
  const { id, imagePath } = opened;
  const reading = opened.correctedText ?? (opened.readAs && asTyped(opened.readAs).trim());

  const form = useDraftForm(
    `${correcting ? 'reading' : 'question'}:${id}`,
    texts,
    {
      typedText: opened.typedText ?? '',
      correctedText: correcting ? (reading ?? opened.recognisedText ?? '') : '',
    },
    async ({ typedText, correctedText }) => {
      if (!imagePath && !typedText)
        throw new Refusal('invalid', NEEDS_CONTENT, { field: 'typedText' });
      const corrected = correcting && ![reading, opened.correctedText].includes(correctedText);
      const retyped = typedText !== opened.typedText;
      if (corrected || retyped) {
        const args = { id, ...(corrected && { correctedText }), ...(retyped && { typedText }) };
        await account.write({ type: 'question.edit', args });
      }
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={correcting ? 'Correct the question' : 'Edit question'}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {imagePath ? <QuestionPhoto imagePath={imagePath} small /> : null}
      {correcting ? (
        <MathField
          control={form.control}
          name="correctedText"
          {...wholeQuestion}
          hint="Check every sign against the photo. These words are what gets solved."
        />
      ) : (
        <MathField
          control={form.control}
          name="typedText"
          {...(imagePath ? textBesidePhoto : wholeQuestion)}
        />
      )}
      {correcting && opened.typedText ? (
        <SuggestingFormField control={form.control} name="typedText" {...textBesidePhoto} />
      ) : null}
      <LeaveGuard when={form.unsaved} />
    </Screen>
  );
}
