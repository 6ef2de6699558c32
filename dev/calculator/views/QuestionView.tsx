import { dateAndTime } from '@sqo/app/ui/dates';
import { calculatorEndpoints as calls } from '@sqo/domain/calculator';
import { useState, type ReactNode } from 'react';
import { Display } from '../Display';
import { Entry } from '../Entry';
import { attempt, protocol, sendQueue } from '../firmware';
import { go, tell, useFlash } from '../memory';
import { useReply } from '../useReply';

const EXPLAIN_TIMEOUT_MS = 200_000;

interface QuestionViewProps {
  claimId: string;
  id: string;
  title: string;
}

/** A question that has no answer yet. */
export function QuestionView({ claimId, id, title }: QuestionViewProps): ReactNode {
  const [stage, setStage] = useState<'ready' | 'locked' | 'explaining'>('ready');
  const allowance = useReply((server) => server.call(calls.allowance, { params: { claimId } }));

  async function explain(pin?: string): Promise<void> {
    tell(undefined);
    if (!(await sendQueue())) return;
    if (useFlash.getState().claim?.pinRequired && !pin) return setStage('locked');
    setStage('explaining');
    const input = { params: { claimId, id }, body: { pin } };
    await protocol()
      .call(calls.explain, input, { timeoutMs: EXPLAIN_TIMEOUT_MS })
      .finally(() => setStage('ready'));
    const shown = useFlash.getState().trail.at(-1);
    if (shown?.name === 'question' && shown.id === id)
      go({ back: 1, view: { name: 'answer', id } });
    else tell('An answer is ready, in Questions.');
  }

  if (stage === 'locked') return <PinView claimId={claimId} onUnlocked={explain} />;
  const canAsk = stage === 'ready' && allowance?.left !== 0;
  return (
    <Display
      title="Question"
      softKeys={canAsk ? [{ label: 'Explain', onPress: () => attempt(explain) }] : []}
    >
      <div className="middle">
        <strong>{title || 'Photo'}</strong>
        {stage === 'explaining' && 'Explaining…'}
        {stage === 'ready' && allowance && (
          <small>
            {allowance.left
              ? `AI allowance: ${allowance.left} of ${allowance.total} left`
              : `No allowance is left until ${dateAndTime(allowance.resetAt)}.`}
          </small>
        )}
      </div>
    </Display>
  );
}

interface PinViewProps {
  claimId: string;
  onUnlocked: (pin: string) => Promise<void>;
}

function PinView({ claimId, onUnlocked }: PinViewProps): ReactNode {
  const [pin, setPin] = useState('');
  const unlock = (): void =>
    attempt(async () => {
      setPin('');
      await protocol().call(calls.checkPin, { params: { claimId }, body: { pin } });
      await onUnlocked(pin);
    });
  return (
    <Display title="Locked" softKeys={[{ label: 'Unlock', onPress: unlock }]}>
      <div className="middle">
        Enter the AI access PIN
        <Entry secret label="PIN" text={pin} onChange={setPin} onEnter={unlock} />
      </div>
    </Display>
  );
}
