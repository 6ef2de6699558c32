import type { Claim } from '@sqo/domain/calculator';
import { STATUS_EVERY_MS } from '@sqo/domain/devices';
import { useEffect, type ReactNode } from 'react';
import { attempt, sync } from './firmware';
import { Keypad, useKeypad } from './Keypad';
import { go, tell, useFlash, useRam, type View } from './memory';
import type { Identity } from './protocol';
import { AnswerView } from './views/AnswerView';
import { CameraView, TypingView } from './views/captureViews';
import { ClaimView } from './views/ClaimView';
import { HomeView } from './views/HomeView';
import { QuestionsView } from './views/QuestionsView';
import { QuestionView } from './views/QuestionView';
import { PhotoView, RoomsView, RoomView } from './views/roomViews';
import './body.css';
import './screen.css';

const AWAITING_CLAIM_MS = 2000;

/** A simulated calculator. `provision` is its factory; all else goes through the protocol. */
export function Calculator({ provision }: { provision: () => Promise<Identity> }): ReactNode {
  const { identity, claim, trail, offline, readings } = useFlash();
  const [id, linked, sensed] = [identity?.id, claim !== null, JSON.stringify(readings)];
  const view = trail.at(-1) ?? { name: 'home' };

  useEffect(() => {
    if (!id) return attempt(async () => useFlash.setState({ identity: await provision() }));
    if (offline) return;
    tell(undefined);
    void sync();
    const timer = setInterval(() => void sync(), linked ? STATUS_EVERY_MS : AWAITING_CLAIM_MS);
    return () => clearInterval(timer);
  }, [provision, id, linked, offline, sensed]);

  useKeypad((key) => {
    if (key === 'Home') go({ back: Infinity });
    if (key === 'Back') go({ back: 1 });
    if (key !== 'Sync') return;
    tell(undefined);
    void sync().then((synced) => synced && tell(useRam.getState().notice ?? 'Synced.'));
  });

  return (
    <section className="calculator" aria-label="Simulated calculator">
      <div className="make" aria-hidden>
        <b>Companion</b> simulated
      </div>
      {claim ? <Shown key={JSON.stringify(view)} view={view} claim={claim} /> : <ClaimView />}
      <Keypad />
    </section>
  );
}

function Shown({ view, claim }: { view: View; claim: Claim }): ReactNode {
  const claimId = claim.id;
  switch (view.name) {
    case 'home':
      return <HomeView name={claim.name} />;
    case 'camera':
      return <CameraView claimId={claimId} />;
    case 'typing':
      return <TypingView claimId={claimId} />;
    case 'questions':
      return <QuestionsView claimId={claimId} />;
    case 'question':
      return <QuestionView claimId={claimId} {...view} />;
    case 'answer':
      return <AnswerView claimId={claimId} id={view.id} />;
    case 'rooms':
      return <RoomsView claimId={claimId} />;
    case 'room':
      return <RoomView claimId={claimId} roomId={view.id} title={view.title} />;
    case 'photo':
      return <PhotoView claimId={claimId} roomId={view.roomId} id={view.id} />;
  }
}
