import { NEEDS_CONTENT, questionText } from '@sqo/domain/questions';
import { parseOrRefuse } from '@sqo/domain/refusals';
import { useMemo, useState, type ReactNode } from 'react';
import { photograph } from '../../samples/photograph';
import { SAMPLES, type SampleName } from '../../samples/questions';
import { Display } from '../Display';
import { SuggestingEntry } from '../Entry';
import { attempt, enqueue } from '../firmware';
import { useKeypad } from '../Keypad';
import { go, tell } from '../memory';

const SUBJECTS = Object.keys(SAMPLES) as SampleName[];
const CAMERA_WIDTH = 1024;

function save(claimId: string, typed: string, photo?: string): void {
  attempt(() => {
    const text = parseOrRefuse(questionText, typed) ?? '';
    if (!text && !photo) return tell(NEEDS_CONTENT);
    const id = enqueue(claimId, { kind: 'question', text, photo, createdAt: Date.now() });
    go({ back: 1, view: { name: 'question', id, title: text } });
    tell('Saved.');
  });
}

function shoot(subject: SampleName): string {
  const scene = photograph(subject, CAMERA_WIDTH);
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [scene.width, scene.height];
  canvas.getContext('2d')?.drawImage(scene, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.75);
}

/** The camera looks at one of the sample photos. */
export function CameraView({ claimId }: { claimId: string }): ReactNode {
  const [turns, setTurns] = useState(0);
  const subject = SUBJECTS.at(turns % SUBJECTS.length) as SampleName;
  const photo = useMemo(() => shoot(subject), [subject]);
  const capture = (): void => save(claimId, '', photo);
  useKeypad((key) => {
    if (key === 'Up') setTurns(turns - 1);
    if (key === 'Down') setTurns(turns + 1);
    if (key === 'Enter') capture();
  });
  return (
    <Display
      title="Camera"
      caption="Up and Down aim at another page."
      softKeys={[{ label: 'Capture', onPress: capture }]}
    >
      <img src={photo} alt={SAMPLES[subject].label} />
    </Display>
  );
}

export function TypingView({ claimId }: { claimId: string }): ReactNode {
  const [text, setText] = useState('');
  const saveText = (): void => save(claimId, text);
  return (
    <Display
      title="New question"
      caption="Type on the keypad or your keyboard."
      softKeys={[{ label: 'Save', onPress: saveText }]}
    >
      <SuggestingEntry
        claimId={claimId}
        label="Question"
        text={text}
        onChange={setText}
        onEnter={saveText}
      />
    </Display>
  );
}
