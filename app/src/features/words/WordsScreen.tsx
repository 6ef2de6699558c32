import { rankWords, type SuggestionWord } from '@sqo/domain/words';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { counted } from '../../ui/counted';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { OnceFetched } from '../outbox/OnceFetched';
import { SyncLine } from '../outbox/SyncLine';
import { AddWordForm } from './AddWordForm';

export function WordsScreen(): ReactElement {
  const table = useAccountState((state) => state.tables.words);
  const words = useMemo(() => rankWords(table.values()), [table]);
  return (
    <Screen
      title="Suggestion words"
      scroll={words.length === 0}
      toolbar={
        <>
          <AddWordForm />
          <SyncLine />
        </>
      }
    >
      {words.length === 0 ? (
        <OnceFetched what="words">
          <EmptyState
            drawing="pencil"
            title="No words yet"
            message="Add terms that you type often. They come up first as you type, here and on your calculator."
          />
        </OnceFetched>
      ) : (
        <List
          data={words}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <WordRow {...item} />}
        />
      )}
    </Screen>
  );
}

function WordRow({ word, useCount }: SuggestionWord): ReactElement {
  const { write } = useAccount();
  const remove = useAction(() => write({ type: 'word.delete', args: { word } }));
  return (
    <ListRow
      title={word}
      value={useCount > 0 ? `Used ${counted(useCount, 'time')}` : undefined}
      action={
        <IconButton icon={Trash} label={`Delete ${word}`} color="muted" onPress={remove.run} />
      }
    >
      <ErrorText message={remove.error} />
    </ListRow>
  );
}
