import { MESSAGE_LENGTH, messageText } from '@sqo/domain/messages';
import { messageOf } from '@sqo/domain/refusals';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { sendMessage } from '../../../data/chatActions';
import { useAccount } from '../../../session/contexts';
import { IconButton } from '../../../ui/IconButton';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { SuggestingField } from '../../words/SuggestingField';
import { PhotoButton } from './PhotoButton';
import { roomDraft, setRoomDraft } from './roomDraft';

export function Composer({ roomId }: { roomId: string }): ReactElement {
  const account = useAccount();
  const draft = (): string => roomDraft(account, roomId);
  const text = useStore(account.drafts.store, draft);
  const [problem, setProblem] = useState<string>();
  const parsed = messageText.safeParse(text);

  function type(typed: string): void {
    setRoomDraft(account, roomId, typed);
    setProblem(undefined);
  }

  /** Empties the field first, so that neither a second tap nor quick typing meets the old text. */
  function send(): void {
    const written = draft();
    if (!written) return;
    type('');
    sendMessage(account, roomId, written).catch((error: unknown) => {
      type(written + draft());
      setProblem(messageOf(error));
    });
  }

  return (
    <Stack style={styles.composer}>
      <SuggestingField
        label="Message"
        hideLabel
        placeholder="Message"
        soft
        multiline
        lines={[1, 5]}
        limit={MESSAGE_LENGTH}
        value={text}
        onChangeText={type}
        error={parsed.error?.issues[0]?.message ?? problem}
        trailing={
          <Stack gap="none" style={styles.buttons}>
            <PhotoButton roomId={roomId} caption={text} onProblem={setProblem} />
            <IconButton
              icon={SendHorizontal}
              label="Send"
              filled
              disabled={!parsed.data}
              onPress={send}
            />
          </Stack>
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { marginHorizontal: -space.sm, marginVertical: -space.xs },
  buttons: { flexDirection: 'row', alignSelf: 'flex-end', margin: 1 },
});
