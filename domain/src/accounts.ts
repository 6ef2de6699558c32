import { z } from 'zod';
import type { Allowance } from './allowance';
import { done, type Endpoint } from './endpoints';
import { answerStyle, type AnswerStyle } from './explanations';
import { id, typedName } from './fields';
import { patchRow, writeRule, type Collection } from './writes';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const SIGN_IN_CODE = { digits: 8, minutes: 10 } as const;
export const RESET_LINK_MINUTES = 30;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, like name@example.com.');

const password = z
  .string()
  .normalize('NFKC')
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);
export const currentPassword = password.min(1, 'Enter your password.');
export const newPassword = password.min(
  PASSWORD_LENGTH.min,
  `Use at least ${PASSWORD_LENGTH.min} characters.`,
);

const signInCode = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`),
    `Enter the ${SIGN_IN_CODE.digits} digits from the e-mail.`,
  );

export const displayName = typedName(40, 'Enter a name.');

export interface User extends Allowance {
  id: string;
  email: string;
  displayName: string | null;
  defaultStyle: AnswerStyle;
  createdAt: number;
}

export const accountCollections = { users: {} as Collection<User> };

export const accountWrites = {
  'profile.edit': writeRule({
    args: z.object({ displayName: displayName.optional(), defaultStyle: answerStyle.optional() }),
    lane: () => 'profile',
    describe: (args) => ({ title: 'Profile change', text: args.displayName }),
    apply: (args, { users }: { users: Map<string, User> }, userId) =>
      patchRow(users, { ...args, id: userId }),
  }),
};

const session = z.object({ token: z.string(), userId: id, email: z.string() });
export type Session = z.infer<typeof session>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Creates an account',
    access: 'public',
    body: z.object({ email, password: newPassword }),
    reply: z.union([
      session,
      z.object({ codeSent: z.literal(true) }).describe('The address has to be confirmed first.'),
    ]),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Starts a session with a password',
    access: 'public',
    body: z.object({ email, password: currentPassword }),
    reply: session,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a sign-in code, if the address has an account',
    access: 'public',
    body: z.object({ email }),
    reply: done,
  },
  signInWithCode: {
    method: 'POST',
    path: '/auth/code/sign-in',
    summary:
      'Starts a session with a mailed code. The first time, it is refused with the reason `password_needed` until `newPassword` comes with it',
    access: 'public',
    body: z.object({ email, code: signInCode, newPassword: newPassword.optional() }),
    reply: session,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mails a reset link, if the address has an account',
    access: 'public',
    body: z.object({ email }),
    reply: done,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Ends this session',
    access: 'session',
    reply: done,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    summary: 'Removes the account with all of its records and photos',
    access: 'session',
    body: z.object({ password: currentPassword }),
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
