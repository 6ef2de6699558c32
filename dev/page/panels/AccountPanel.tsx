import { UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../samples/accounts';
import { Panel, useOutcome } from '../Panel';
import { signInSample } from '../signIn';

export function AccountPanel(): ReactNode {
  const [outcome, report] = useOutcome();
  return (
    <Panel title="Sample account" icon={UserRound} outcome={outcome}>
      <dl>
        <dt>E-mail</dt>
        <dd>{SAMPLE_ACCOUNTS.student}</dd>
        <dt>Password</dt>
        <dd>{SAMPLE_PASSWORD}</dd>
      </dl>
      <button
        type="button"
        className="button primary"
        onClick={() => report(signInSample('a', 'student'))}
      >
        Use the sample account
      </button>
    </Panel>
  );
}
