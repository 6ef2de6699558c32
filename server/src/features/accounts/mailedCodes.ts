import { hash } from '@node-rs/argon2';
import { RESET_LINK_MINUTES, SIGN_IN_CODE } from '@sqo/domain/accounts';
import { dateOn, MINUTE } from '../../clock';
import type { JobQueue } from '../../db/jobs';
import type { Limit } from '../../http/limits';
import { newCode, newSecret, sha256 } from '../../http/secrets';
import type { Mailer } from '../../mailer';
import type { Services } from '../../services';
import type { Writer } from '../../sync/push';
import { findUser } from './access';

type Purpose = 'sign_in' | 'reset';

interface MailedCode {
  userId: string;
  purpose: Purpose;
  codeHash: string;
  expiresAt: Date;
}

declare module '../../db/tables' {
  interface Tables {
    mailedCodes: MailedCode;
  }
}

type Order = Pick<MailedCode, 'userId' | 'purpose'>;

/** The job makes the code, so that it is never stored in the clear, not even in the queue. */
export const MAIL_CODE: JobQueue<Order> = { name: 'mail-code', retryLimit: 5 };

const MAILS_TO_ADDRESS: Limit = { of: 'e-mails to this address', max: 6, minutes: 60 };
const MAILS_FROM_NETWORK: Limit = { of: 'e-mails from this network', max: 1000, minutes: 60 };

/** Does the same, as far as the caller can tell, whether or not the address has an account. */
export async function orderCode(
  { db, jobs, limits }: Services,
  purpose: Purpose,
  email: string,
  ip: string,
): Promise<void> {
  await limits.count(MAILS_FROM_NETWORK, ip);
  await limits.count(MAILS_TO_ADDRESS, email);
  const user = await findUser(db, { email });
  if (user) await jobs.enqueue(db, MAIL_CODE, { userId: user.id, purpose });
}

interface Letter {
  codeHash: string;
  minutes: number;
  subject: string;
  text: string;
}

export function resetCodeHash(code: string): string {
  return sha256(code).toString('hex');
}

function resetLetter(publicUrl: string): Letter {
  const code = newSecret();
  return {
    codeHash: resetCodeHash(code),
    minutes: RESET_LINK_MINUTES,
    subject: 'Reset your password',
    text: `Choose a new password for Study Question Organizer:\n\n${publicUrl}/reset?code=${code}`,
  };
}

async function signInLetter(): Promise<Letter> {
  const code = newCode('0123456789', SIGN_IN_CODE.digits);
  return {
    // So few digits need a slow hash.
    codeHash: await hash(code),
    minutes: SIGN_IN_CODE.minutes,
    subject: 'Your sign-in code',
    text: `Your code for Study Question Organizer:\n\n${code}`,
  };
}

/** A new code replaces the last one of its purpose. */
export async function mailCode(
  { db, clock, settings }: Services,
  mailer: Mailer,
  order: Order,
): Promise<void> {
  const user = await findUser(db, { id: order.userId });
  if (!user) return;
  const { codeHash, minutes, subject, text } =
    order.purpose === 'reset' ? resetLetter(settings.PUBLIC_URL) : await signInLetter();
  const code = { codeHash, expiresAt: dateOn(clock, minutes * MINUTE) };
  await db
    .insertInto('mailedCodes')
    .values({ ...order, ...code })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(code))
    .execute();
  const terms = `It works once, for ${minutes} minutes. If you did not ask for it, ignore this e-mail.`;
  await mailer.send({ to: user.email, subject, text: `${text}\n\n${terms}\n` });
}

export function findLiveCode(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  by: Order | Pick<MailedCode, 'purpose' | 'codeHash'>,
): Promise<MailedCode | undefined> {
  return db
    .selectFrom('mailedCodes')
    .selectAll()
    .where((where) => where.and(by))
    .where('expiresAt', '>', dateOn(clock))
    .executeTakeFirst();
}

/** False if another request used it first. */
export async function spendCode({ tx }: Writer, { codeHash }: MailedCode): Promise<boolean> {
  const spent = await tx
    .deleteFrom('mailedCodes')
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return spent.numDeletedRows > 0;
}
