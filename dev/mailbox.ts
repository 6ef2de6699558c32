import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

export interface Mailbox {
  /** Where to send mail, as `smtp://host:port`. */
  url: string;
  /** Newest first. */
  mails(): CaughtMail[];
  close(): Promise<void>;
}

const KEPT = 200;

/** An SMTP server on loopback that keeps mail for any address and passes none on. */
export async function openMailbox(): Promise<Mailbox> {
  let mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const id = (mails[0]?.id ?? 0) + 1;
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        mails = [{ id, to, subject, text, receivedAt: Date.now() }, ...mails].slice(0, KEPT);
        accept();
      }, accept);
    },
  });
  // A sender that drops its connection must not end this process.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: () => mails,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
