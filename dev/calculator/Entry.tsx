import { createSuggester } from '@sqo/domain/words';
import { useEffect, type ReactNode } from 'react';
import { enqueue, fetchWords } from './firmware';
import { useKeypad } from './Keypad';
import { useFlash } from './memory';

interface EntryProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
  onEnter: () => void;
}

function focus(field: HTMLElement | null): void {
  // The calculator must not take the keyboard from a phone that is being typed on.
  if (document.activeElement?.tagName !== 'IFRAME') field?.focus({ preventScroll: true });
}

/** A field for the keypad and the computer's keyboard alike. */
export function Entry(props: EntryProps & { secret?: boolean }): ReactNode {
  const { label, text, onChange, onEnter, secret } = props;
  useKeypad((key) => {
    if (key === 'Enter') onEnter();
    else if (key === 'Delete') onChange([...text].slice(0, -1).join(''));
    else if (key === 'Space') onChange(`${text} `);
    else if (key.length === 1) onChange(text + key);
  });
  const Field = secret ? 'input' : 'textarea';
  return (
    <Field
      ref={focus}
      aria-label={label}
      {...(secret ? { type: 'password', inputMode: 'numeric' } : { placeholder: label })}
      autoComplete="off"
      spellCheck={false}
      value={text}
      onChange={({ target }) => onChange(target.value)}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
        event.preventDefault();
        onEnter();
      }}
    />
  );
}

export function SuggestingEntry(props: EntryProps & { claimId: string }): ReactNode {
  const words = useFlash((flash) => flash.words);
  // Offline, the words of the last sync serve.
  useEffect(() => void fetchWords(props.claimId).catch(() => {}), [props.claimId]);
  return (
    <>
      <Entry {...props} />
      <div className="suggestions" role="group" aria-label="Suggestions">
        {createSuggester(words)(props.text).map(({ word, completed }) => (
          <button
            key={word}
            type="button"
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => {
              props.onChange(`${completed} `);
              enqueue(props.claimId, { kind: 'word', text: word });
            }}
          >
            {word}
          </button>
        ))}
      </div>
    </>
  );
}
