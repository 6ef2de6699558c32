import Linkify from 'linkify-react';
import { ChevronDown, Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import type { CaughtMail } from '../../mailbox';
import { Panel } from '../Panel';
import { useLive } from '../server';

const LINKS = {
  target: '_blank',
  rel: 'noreferrer',
  validate: (address: string) => /^https?:\/\//.test(address),
};

function bringIntoView(mail: HTMLElement | null): void {
  mail?.scrollIntoView({ block: 'nearest' });
}

export function MailboxPanel(): ReactNode {
  const { value: mails = [] } = useLive<CaughtMail[]>('mailbox');
  return (
    <Panel title="Mailbox" icon={Mail}>
      {mails.length === 0 && (
        <p>No mail yet. Sign-in codes and reset links arrive here, whatever their address.</p>
      )}
      {mails.map((mail, index) => (
        <details
          key={mail.id}
          className="mail"
          open={index === 0}
          ref={mail.receivedAt > performance.timeOrigin ? bringIntoView : undefined}
        >
          <summary className="row">
            <span>
              {mail.subject}
              <small>
                To {mail.to} at{' '}
                {new Date(mail.receivedAt).toLocaleTimeString([], { timeStyle: 'short' })}
              </small>
            </span>
            <ChevronDown size={18} />
          </summary>
          <Linkify as="p" options={LINKS}>
            {mail.text.trim()}
          </Linkify>
        </details>
      ))}
    </Panel>
  );
}
