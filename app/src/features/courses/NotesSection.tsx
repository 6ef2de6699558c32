import { NOTES_IN_REQUEST_LENGTH, notesForExplanation, type Note } from '@sqo/domain/courses';
import { withCommas } from '@sqo/domain/fields';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { Section } from '../../ui/Section';
import { NotePanel } from './NotePanel';

/** More would push the course's questions out of sight. */
const SHOWN_AT_FIRST = 2;

export function NotesSection({ notes }: { notes: Note[] }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const sent = new Set(notesForExplanation(notes));
  const leftOut = notes.filter((note) => note.useForExplanations && !sent.has(note));
  return (
    <Section
      title="Notes"
      note={
        notes.length === 0
          ? "A note can guide this course's explanations, such as “We solve by factoring, not with the formula.”"
          : undefined
      }
    >
      {leftOut.length > 0 && (
        <Banner
          tone="warning"
          title={`${counted(leftOut.length, 'note does', 'notes do')} not fit`}
          message={`An explanation takes up to ${withCommas(NOTES_IN_REQUEST_LENGTH)} characters of notes, newest first. Shorten one or switch one off.`}
        />
      )}
      {(expanded ? notes : notes.slice(0, SHOWN_AT_FIRST)).map((note) => (
        <NotePanel key={note.id} note={note} leftOut={leftOut.includes(note)} />
      ))}
      {notes.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          label={expanded ? 'Show fewer' : `Show all ${notes.length} notes`}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Section>
  );
}
