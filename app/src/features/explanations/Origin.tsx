import type { Explanation } from '@sqo/domain/explanations';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { counted } from '../../ui/counted';
import { Stack } from '../../ui/Stack';
import { TypedMath } from '../questions/TypedMath';
import { SmallPrint } from './SmallPrint';

/** What wrote an answer, and which notes guided it. */
export function Origin({ explanation }: { explanation: Explanation }): ReactElement {
  const { notes } = explanation;
  return (
    <Stack gap="sm">
      <SmallPrint icon={PenLine} text={writerOf(explanation)} />
      {notes.length > 0 && (
        <SmallPrint icon={NotebookText} text={`Guided by ${counted(notes.length, 'course note')}:`}>
          {notes.map(({ id, excerpt }) => (
            <TypedMath key={id} text={excerpt} variant="caption" />
          ))}
        </SmallPrint>
      )}
    </Stack>
  );
}

function writerOf({ writtenBy, model }: Explanation): string {
  switch (writtenBy) {
    case 'algebra':
      return 'Worked out exactly by the algebra solver, for the question as it was read.';
    case 'model':
      return `Written by the AI model ${model}, which can be wrong. Code checked only what is marked, and right arithmetic does not prove a right method.`;
    case 'sample':
      return 'A fixed sample. No AI wrote it.';
  }
}
