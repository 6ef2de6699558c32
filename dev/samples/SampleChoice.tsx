import { useEffect, useRef, type ReactNode } from 'react';
import { photograph } from './photograph';
import { SAMPLES, type SampleName } from './questions';
import './samples.css';

interface SampleChoiceProps {
  columns: number;
  /** Given where a choice stays pressed. */
  chosen?: SampleName | null;
  onChoose: (name: SampleName) => void;
}

export function SampleChoice({ columns, chosen, onChoose }: SampleChoiceProps): ReactNode {
  return (
    <div className="samples" style={{ gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }}>
      {(Object.keys(SAMPLES) as SampleName[]).map((name) => (
        <button
          key={name}
          type="button"
          aria-pressed={chosen === undefined ? undefined : chosen === name}
          onClick={() => onChoose(name)}
        >
          <Thumbnail name={name} />
          {SAMPLES[name].label}
        </button>
      ))}
    </div>
  );
}

function Thumbnail({ name }: { name: SampleName }): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    canvas.current?.getContext('2d')?.drawImage(photograph(name, canvas.current.width), 0, 0);
  }, [name]);
  return <canvas ref={canvas} width={320} height={240} aria-hidden />;
}
