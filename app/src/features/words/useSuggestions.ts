import { createSuggester, type Suggestion } from '@sqo/domain/words';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { useAccount, useAccountState } from '../../session/contexts';
import type { InputProps } from '../../ui/Input';

export interface Suggestions {
  suggestions: Suggestion[];
  accept: (suggestion: Suggestion) => void;
}

type Wiring = Pick<InputProps, 'ref' | 'selection' | 'onSelectionChange'> & {
  onChangeText: (text: string) => void;
};

/** Completes the word at the cursor. Spread `wiring` on the input, after its own props. */
export function useSuggestions({
  ref,
  value = '',
  selection,
  onChangeText,
  onSelectionChange,
}: InputProps): Suggestions & { wiring: Wiring } {
  const { write } = useAccount();
  const words = useAccountState((state) => state.tables.words);
  const suggest = useMemo(() => createSuggester(words.values()), [words]);
  const input = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => input.current as TextInputInstance, []);
  const [cursor, setCursor] = useState(Infinity);
  // The cursor is set only just after a completion: a keyboard fights one that is always set.
  const [placed, setPlaced] = useState<InputProps['selection']>();

  function accept({ word, completed }: Suggestion): void {
    const rest = value.slice(cursor);
    const head = /^[\s.,;:!?)]/.test(rest) ? completed : `${completed} `;
    input.current?.focus();
    onChangeText?.(head + rest);
    setCursor(head.length);
    setPlaced({ start: head.length, end: head.length });
    // A count that cannot be stored is not worth interrupting the typing for.
    write({ type: 'word.use', args: { word } }).catch(() => {});
  }

  return {
    suggestions: suggest(value.slice(0, cursor)),
    accept,
    wiring: {
      ref: input,
      selection: placed ?? selection,
      onChangeText(text) {
        setPlaced(undefined);
        onChangeText?.(text);
      },
      onSelectionChange(event) {
        setPlaced(undefined);
        setCursor(event.nativeEvent.selection.end);
        onSelectionChange?.(event);
      },
    },
  };
}
