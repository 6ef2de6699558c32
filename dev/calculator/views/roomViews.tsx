import { calculatorEndpoints as calls } from '@sqo/domain/calculator';
import { messageText } from '@sqo/domain/messages';
import { parseOrRefuse } from '@sqo/domain/refusals';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Bitmap } from '../Bitmap';
import { Display } from '../Display';
import { SuggestingEntry } from '../Entry';
import { attempt, enqueue } from '../firmware';
import { useKeypad } from '../Keypad';
import { go, useFlash } from '../memory';
import { Menu } from '../Menu';
import { useReply } from '../useReply';

const POLL_MS = 1500;
const SCROLL: Record<string, number> = { Up: -80, Down: 80 };

export function RoomsView(params: { claimId: string }): ReactNode {
  const reply = useReply((server) => server.call(calls.rooms, { params }));
  return (
    <Display title="Rooms">
      {reply && (
        <Menu
          ifEmpty="No rooms yet. Join one in the app, under Messages."
          items={reply.rooms.map(({ id, name: title }) => ({
            label: title,
            onPress: () => go({ view: { name: 'room', id, title } }),
          }))}
        />
      )}
    </Display>
  );
}

interface InRoom {
  claimId: string;
  roomId: string;
}

/** Rises whenever something happens in the room. */
function useRoomNumber({ claimId, roomId }: InRoom): number | undefined {
  const [polls, setPolls] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setPolls((count) => count + 1), POLL_MS);
    return () => clearInterval(timer);
  }, []);
  const reply = useReply((server) => server.call(calls.rooms, { params: { claimId } }), polls);
  return reply?.rooms.find(({ id }) => id === roomId)?.number;
}

export function RoomView({ title, ...params }: InRoom & { title: string }): ReactNode {
  const { claimId, roomId } = params;
  const [text, setText] = useState('');
  const [before, setBefore] = useState<number>();
  const page = useReply(
    (server) => server.call(calls.messages, { params, query: { before } }),
    `${useRoomNumber(params)} ${before}`,
  );
  const messages = page?.messages ?? [];
  const unsent = useFlash((flash) => flash.queue)
    .filter((queued) => queued.kind === 'message' && queued.roomId === roomId)
    .filter((queued) => !messages.some(({ id }) => id === queued.id));
  const log = useRef<HTMLDivElement>(null);
  useKeypad((key) => log.current?.scrollBy({ top: SCROLL[key] }));

  const send = (): void =>
    attempt(() => {
      if (!parseOrRefuse(messageText, text)) return;
      enqueue(claimId, { kind: 'message', roomId, text });
      setText('');
      setBefore(undefined);
    });
  const softKeys = [
    ...(page?.hasEarlier
      ? [{ label: 'Older', onPress: () => setBefore(messages[0]?.number) }]
      : []),
    ...(before ? [{ label: 'Latest', onPress: () => setBefore(undefined) }] : []),
    { label: 'Send', onPress: send },
  ];

  return (
    <Display title={title} softKeys={softKeys}>
      <div className="chat" role="log" aria-label="Messages" tabIndex={0} ref={log}>
        <div>
          {messages.map(({ id, mine, senderName, text, hasPhoto }) => (
            <div key={id}>
              <b>{mine ? 'You' : senderName}</b> {text}{' '}
              {hasPhoto && (
                <button type="button" onClick={() => go({ view: { name: 'photo', id, roomId } })}>
                  Photo
                </button>
              )}
            </div>
          ))}
          {unsent.map(({ id, text }) => (
            <div key={id}>
              <b>You</b> {text} <small>(unsent)</small>
            </div>
          ))}
        </div>
      </div>
      <SuggestingEntry
        claimId={claimId}
        label="Message"
        text={text}
        onChange={setText}
        onEnter={send}
      />
    </Display>
  );
}

export function PhotoView(params: InRoom & { id: string }): ReactNode {
  const picture = useReply((server) => server.picture(calls.messagePhoto, { params }));
  return (
    <Display title="Photo">{picture && <Bitmap png={picture.png} label="Sent photo" />}</Display>
  );
}
