import { useState, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Field, type FieldProps } from '../../ui/Field';
import { SuggestionStrip } from './SuggestionStrip';
import { useSuggestions } from './useSuggestions';

/** A `Field` for free text, which offers the account's suggestion words. */
export function SuggestingField(props: FieldProps): ReactElement {
  const { wiring, ...suggestions } = useSuggestions(props);
  const hasWords = useAccountState((state) => state.tables.words.size > 0);
  // The strip keeps its room from the first focus on, so that nothing jumps under a finger.
  const [begun, setBegun] = useState(false);
  return (
    <Field
      {...props}
      {...wiring}
      onFocus={(event) => {
        setBegun(true);
        props.onFocus?.(event);
      }}
      strip={
        <>
          {props.strip}
          {begun && hasWords && <SuggestionStrip {...suggestions} />}
        </>
      }
    />
  );
}
