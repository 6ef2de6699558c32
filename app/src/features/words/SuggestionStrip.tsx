import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../ui/textScale';
import type { Suggestions } from './useSuggestions';

/** Stays on one line at any text size, to fit between its field and the keyboard. */
export function SuggestionStrip({ suggestions, accept }: Suggestions): ReactElement {
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <ChipRow label="Suggestions">
        {suggestions.map((suggestion) => (
          <Chip key={suggestion.word} label={suggestion.word} onPress={() => accept(suggestion)} />
        ))}
      </ChipRow>
    </MaxTextScale>
  );
}
