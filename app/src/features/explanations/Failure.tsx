import type { Question } from '@sqo/domain/questions';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { useReviewAgain } from '../capture/useReviewAgain';
import { EditButton } from '../questions/EditButton';

const HELPED_BY_CROPPING = ['several_exercises', 'no_question', 'too_long', 'cut_off'];

interface FailureProps {
  question: Question;
  reason: string;
  message: string;
}

/** Why the last attempt failed, and what could make the next one work. */
export function Failure({ question, reason, message }: FailureProps): ReactElement {
  const { id, imagePath, correctedText, readAs } = question;
  const crop = useReviewAgain(question);
  const inWords = !imagePath || Boolean(correctedText ?? readAs);
  return (
    <>
      <Banner
        tone="danger"
        title="No explanation this time"
        message={`${message} Your allowance was refunded.`}
        actions={
          <>
            {imagePath && HELPED_BY_CROPPING.includes(reason) ? (
              <Button
                label="Crop the photo"
                variant="quiet"
                busy={crop.busy}
                onPress={() => crop.run('cropped')}
              />
            ) : null}
            {reason === 'several_exercises' ? (
              <EditButton label="Name one" id={id} part="typed" />
            ) : (
              <EditButton
                label={inWords ? 'Correct the question' : 'Type the question'}
                id={id}
                part="reading"
              />
            )}
          </>
        }
      />
      <ErrorText message={crop.error} />
    </>
  );
}
