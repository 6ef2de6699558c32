import { useEffect, useState, type ReactNode } from 'react';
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
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    const made = photograph(name, 320)
      .convertToBlob({ type: 'image/jpeg' })
      .then((file) => URL.createObjectURL(file));
    void made.then(setAddress);
    return () => void made.then((used) => URL.revokeObjectURL(used));
  }, [name]);
  return <img src={address} alt="" />;
}
