import { MESSAGE_LENGTH, messageText } from '@sqo/domain/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import { sendMessage, type KeptPhoto } from '../../../data/chatActions';
import type { ScreenProps } from '../../../navigation/routes';
import type { Photo } from '../../../platform';
import { useAccount, useAccountState } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { LeaveGuard } from '../../../ui/LeaveGuard';
import { Screen } from '../../../ui/Screen';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { PhotoEditor } from '../../capture/PhotoEditor';
import { usePhotoEdits } from '../../capture/usePhotoEdits';
import { SuggestingFormField } from '../../words/SuggestingFormField';
import { CalculatorPreview } from './CalculatorPreview';
import { roomDraft, setRoomDraft } from './roomDraft';
import { useAttachment } from './useAttachment';

const draft = z.object({ text: messageText });

type Props = ScreenProps<'NewMessage'>;

/** A last look at a photo or a shared question before it goes to a room. */
export function NewMessageScreen(props: Props): ReactElement {
  const { photo } = props.route.params;
  return photo ? <PhotoMessage {...props} photo={photo} /> : <MessageForm {...props} />;
}

function PhotoMessage({ photo, ...props }: Props & { photo: Photo }): ReactElement {
  const edits = usePhotoEdits(photo);
  const attachment = useAttachment(props.route.params.roomId, edits.photo);
  return (
    <MessageForm {...props} kept={edits.busy ? undefined : attachment.kept}>
      <PhotoEditor edits={edits} locked={false} label="The photo to send" />
      <CalculatorPreview {...attachment} />
    </MessageForm>
  );
}

function MessageForm({
  navigation,
  route,
  kept,
  children,
}: Props & { kept?: KeptPhoto; children?: ReactNode }): ReactElement {
  const { roomId, photo, text = '' } = route.params;
  const account = useAccount();
  const roomName = useAccountState((state) => state.tables.rooms.get(roomId)?.name);
  // The screen can still be tapped while it slides away.
  const sent = useRef(false);
  const form = useSchemaForm(draft, { text }, async (message) => {
    if (sent.current) return;
    await sendMessage(account, roomId, message.text, kept);
    sent.current = true;
    // A caption that began in the composer has waited there in case the photo was given up.
    if (roomDraft(account, roomId) === text) setRoomDraft(account, roomId, '');
    navigation.popTo('Room', { id: roomId });
  });
  return (
    <Screen
      title={photo ? 'Send photo' : 'Send question'}
      subtitle={roomName && `To ${roomName}`}
      footer={
        <>
          <ErrorText message={form.error} />
          <Button
            label="Send"
            icon={SendHorizontal}
            busy={form.busy}
            disabled={photo !== undefined && !kept}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <SuggestingFormField
        control={form.control}
        name="text"
        label={photo ? 'Caption (optional)' : 'Question'}
        multiline
        lines={photo ? [1, 5] : [3, 10]}
        limit={MESSAGE_LENGTH}
      />
      <LeaveGuard
        when={form.formState.isDirty && !form.busy}
        message="What you typed has not been sent."
      />
    </Screen>
  );
}
