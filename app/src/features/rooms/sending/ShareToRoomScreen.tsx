import type { Question } from '@sqo/domain/questions';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccount, useAccountState } from '../../../session/contexts';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/ListRow';
import { Rows } from '../../../ui/Rows';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useLargeText } from '../../../ui/textScale';
import { useAction } from '../../../ui/useAction';
import { storedPhoto } from '../../capture/storedPhoto';
import { MissingRecord } from '../../outbox/MissingRecord';
import { useRooms } from '../useRooms';

/** Only the student's own words: nothing that a model wrote goes to a room. */
function wordsOf({ correctedText, typedText }: Question): string {
  return [correctedText, typedText].filter(Boolean).join('\n\n');
}

export function ShareToRoomScreen({ navigation, route }: ScreenProps<'ShareToRoom'>): ReactElement {
  const account = useAccount();
  const rooms = useRooms();
  const large = useLargeText();
  const question = useAccountState((state) => state.tables.questions.get(route.params.questionId));

  const share = useAction(async (shared: Question, roomId: string) => {
    const photo = shared.imagePath ? await storedPhoto(account, shared.imagePath) : undefined;
    navigation.replace('NewMessage', { roomId, photo, text: wordsOf(shared) });
  });

  if (!question) return <MissingRecord kind="Question" />;
  return (
    <Screen title="Share to room">
      {rooms.length === 0 ? (
        <EmptyState
          drawing="messages"
          title="No rooms yet"
          message="Join or create a room first, then share this question."
        >
          <Button
            label="Go to Messages"
            onPress={() => navigation.popTo('Home', { screen: 'Messages' })}
          />
        </EmptyState>
      ) : (
        <>
          <Text variant="detail" color="muted">
            The room gets the question's photo and text, never its answer.
          </Text>
          <ErrorText message={share.error} />
          <Rows>
            {rooms.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={!large && <Avatar of={name} />}
                disabled={share.busy}
                onPress={() => share.run(question, id)}
              />
            ))}
          </Rows>
        </>
      )}
    </Screen>
  );
}
