import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
