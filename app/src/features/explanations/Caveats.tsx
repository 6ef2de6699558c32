import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { EditButton } from '../questions/EditButton';

const CAVEATS: Record<Explanation['caveats'][number], string> = {
  photo_not_read: 'The photo was not read. This answers only the text that you typed.',
  notes_not_applied: "Your course notes were not applied. This is the solver's own method.",
};

/** What to know before trusting an answer. */
export function Caveats({ explanation }: { explanation: Explanation }): ReactElement {
  const { id, writtenBy, readAs, caveats } = explanation;
  return (
    <>
      {writtenBy === 'sample' && (
        <Banner
          tone="warning"
          message={
            readAs
              ? "No AI model is set up, and the algebra solver doesn't understand this question."
              : 'No AI model is set up, but typed algebra gets a real solution.'
          }
          actions={
            <EditButton
              label={readAs ? 'Edit the question' : 'Type the question'}
              id={id}
              part="reading"
            />
          }
        />
      )}
      {caveats.map((caveat) => (
        <Banner key={caveat} tone="warning" message={CAVEATS[caveat]} />
      ))}
    </>
  );
}
