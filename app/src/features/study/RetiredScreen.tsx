import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount, useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { TypedMath } from '../questions/TypedMath';
import { logReview } from './logReview';
import { useSchedule } from './useSchedule';

const FIRST_WORDS = 80;

export function RetiredScreen({ navigation, route }: ScreenProps<'Retired'>): ReactElement {
  const retired = useSchedule(route.params.courseId).filter((standing) => standing.retired);
  return (
    <Screen title="Retired questions" scroll={retired.length === 0}>
      {retired.length === 0 ? (
        <EmptyState
          drawing="tick"
          title="No retired questions"
          message="Each explained question comes back when it is due."
        />
      ) : (
        <List
          data={retired}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id } }) => (
            <RetiredRow id={id} onOpen={() => navigation.navigate('Question', { id })} />
          )}
        />
      )}
    </Screen>
  );
}

function RetiredRow({ id, onOpen }: { id: string; onOpen: () => void }): ReactElement {
  const account = useAccount();
  const wording = useAccountState((state) => state.tables.explanations.get(id)?.readAs);
  const bringBack = useAction(() => logReview(account, id, 'returned'));
  return (
    <ListRow
      onPress={onOpen}
      action={<Button label="Bring back" variant="quiet" onPress={bringBack.run} />}
    >
      <TypedMath text={wording || 'Photo'} maxLength={FIRST_WORDS} />
      <ErrorText message={bringBack.error} />
    </ListRow>
  );
}
