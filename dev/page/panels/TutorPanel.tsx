import { Sparkles } from 'lucide-react';
import type { ReactNode } from 'react';
import type { TutorState } from '../../routes/tutor';
import { Panel, Switch, useOutcome } from '../Panel';
import { command, useLive } from '../server';

export function TutorPanel(): ReactNode {
  const { value: tutor } = useLive<TutorState>('tutor');
  const [outcome, report] = useOutcome();
  return (
    <Panel title="Explanations" icon={Sparkles} outcome={outcome}>
      <p>{tutor?.description}</p>
      <Switch
        label="Failing AI"
        detail="Every explanation fails and is refunded"
        on={tutor?.failing ?? false}
        onChange={(failing) => report(command('tutor', { failing }))}
      />
      <div className="row">
        <span>
          Allowance
          <small>Of every account</small>
        </span>
        <button
          type="button"
          className="button"
          onClick={() => report(command('allowance/refill'), 'Every allowance is full again.')}
        >
          Refill allowance
        </button>
      </div>
    </Panel>
  );
}
