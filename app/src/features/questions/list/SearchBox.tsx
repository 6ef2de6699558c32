import type { ReactElement } from 'react';
import { SearchField } from '../../../ui/SearchField';
import { SuggestionStrip } from '../../words/SuggestionStrip';
import { useSuggestions } from '../../words/useSuggestions';

interface SearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Suggests only in the middle of a word, so that the results keep their room. */
export function SearchBox(props: SearchBoxProps): ReactElement {
  const { wiring, ...strip } = useSuggestions(props);
  return (
    <>
      <SearchField label="Search" {...props} {...wiring} />
      {/\S$/.test(props.value) && strip.suggestions.length > 0 && <SuggestionStrip {...strip} />}
    </>
  );
}
