import type { Question } from '@sqo/domain/questions';
import type { ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { EditButton } from './EditButton';
import { Wording } from './Wording';

/** All that is known of a question's words before it has its answer. */
export function QuestionWords({ question }: { question: Question }): ReactElement {
  const { id, imagePath, typedText, correctedText, status } = question;
  const justRead = useAccountState((state) => state.tables.attempts.get(id)?.readAs);
  const editable = status !== 'explaining';
  const reading = correctedText ?? justRead ?? (editable ? question.readAs : null);
  return (
    <>
      {reading && imagePath ? (
        <Wording
          title={correctedText ? 'Corrected to' : 'Read as'}
          text={reading}
          action={
            editable && (
              <EditButton label={correctedText ? 'Edit' : 'Correct it'} id={id} part="reading" />
            )
          }
        />
      ) : null}
      {typedText ? (
        <Wording
          title="You typed"
          text={typedText}
          action={editable && <EditButton label="Edit" id={id} part="typed" />}
        />
      ) : null}
    </>
  );
}
