import type { LegendListRef } from '@legendapp/list/react-native';
import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Loading } from '../../../ui/Loading';
import { PlusButton } from '../../../ui/PlusButton';
import { Row } from '../../../ui/Row';
import { TabScreen } from '../../../ui/TabScreen';
import { usePaged } from '../../../ui/usePaged';
import { OnceFetched } from '../../outbox/OnceFetched';
import { OutboxBanner } from '../../outbox/OutboxBanner';
import { SyncLine } from '../../outbox/SyncLine';
import { DueRow } from '../../study/DueRow';
import { FilterChips } from './FilterChips';
import { FoundNoteRow } from './FoundNoteRow';
import { QuestionRow } from './QuestionRow';
import { SearchBox } from './SearchBox';
import { SelectionActions } from './SelectionActions';
import { useSearch } from './useSearch';
import { useTicked } from './useTicked';

export function QuestionsScreen(): ReactElement {
  const navigation = useNavigation();
  const { query, setQuery, filters, setFilters, narrowed, unfinished, questions, found } =
    useSearch();
  const paged = usePaged(found);
  const list = useRef<LegendListRef>(null);
  useEffect(() => {
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const { ticked, setTicked, toggle } = useTicked();
  const stopSelecting = (): void => setTicked(undefined);
  // What a search hides is never moved or deleted unseen.
  const selected = ticked && questions.filter(({ id }) => ticked.has(id));

  function showAll(): void {
    setQuery('');
    setFilters({});
  }

  const actions = selected ? (
    <Row gap="xs">
      <IconButton
        icon={CheckCheck}
        label="Select all"
        onPress={() => setTicked(new Set(questions.map(({ id }) => id)))}
      />
      <IconButton icon={X} label="Stop selecting" onPress={stopSelecting} />
    </Row>
  ) : (
    questions.length > 0 && (
      <IconButton icon={ListChecks} label="Select" onPress={() => setTicked(new Set())} />
    )
  );

  const empty = narrowed ? (
    <EmptyState
      drawing="magnifier"
      title="Nothing matches"
      message="Try fewer words, or take a filter off."
    >
      <Button label="Show all questions" variant="secondary" onPress={showAll} />
    </EmptyState>
  ) : (
    <OnceFetched what="questions">
      <EmptyState
        drawing="parabola"
        title="No questions yet"
        message="Tap + to photograph a question or type one. Saving is free, and you choose when to ask for help."
      />
    </OnceFetched>
  );

  return (
    <TabScreen
      title={selected ? `${selected.length} selected` : 'Questions'}
      scroll={false}
      actions={actions}
      toolbar={
        <>
          <SearchBox value={query} onChangeText={setQuery} />
          <FilterChips filters={filters} onChange={setFilters} />
          <SyncLine />
        </>
      }
      footer={selected && <SelectionActions questions={selected} onDone={stopSelecting} />}
    >
      <List
        ref={list}
        {...paged}
        extraData={ticked}
        recycleItems
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'status' in item ? (
            <QuestionRow question={item} selected={ticked?.has(item.id)} onToggle={toggle} />
          ) : (
            <FoundNoteRow note={item} />
          )
        }
        ListHeaderComponent={
          <>
            <OutboxBanner padded />
            {!narrowed && !selected && <DueRow />}
          </>
        }
        ListEmptyComponent={unfinished ? undefined : empty}
        ListFooterComponent={unfinished ? <Loading label="Searching…" /> : null}
      />
      {!selected && (
        <PlusButton
          label="Add question"
          onPress={() =>
            navigation.navigate('Capture', { courseId: filters.courseId ?? undefined })
          }
        />
      )}
    </TabScreen>
  );
}
