import { hash } from '@node-rs/argon2';
import { accountEndpoints } from '@sqo/domain/accounts';
import { Refusal } from '@sqo/domain/refusals';
import { dateOn } from '../../clock';
import type { Limit } from '../../http/limits';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { firstAllowance } from '../allowance/allowance';
import { admit, findUser, handOver } from './access';
import { findLiveCode, orderCode, spendCode } from './mailedCodes';
import { matches, WRONG_PASSWORDS } from './passwords';

// A whole school can sit behind one address, so the limits by network are wide.
const SIGN_UPS: Limit = { of: 'new accounts from this network', max: 1000, minutes: 60 };
const FAILURES: Limit = { of: 'failed sign-ins from this network', max: 500, minutes: 15 };
const WRONG_CODES: Limit = { of: 'wrong codes', max: 5, minutes: 15 };

function wrongPassword(): Refusal {
  return new Refusal('invalid', 'Wrong e-mail or password.', { field: 'password' });
}

function wrongCode(): Refusal {
  return new Refusal('invalid', 'This code is wrong or has expired.', { field: 'code' });
}

/** An entry is an address, or a domain with or without its @. */
function isListed(email: string, entries: string[]): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return entries.some((entry) => entry === email || entry === domain || `@${entry}` === domain);
}

export function serveSignIn(router: Router, services: Services): void {
  const { db, clock, limits, settings } = services;

  router.add(accountEndpoints.signUp, async ({ body: { email, password }, request }) => {
    const list = settings.SIGN_UP_ALLOWED;
    if (list && !isListed(email, list)) {
      const message = 'This server only takes addresses that its operator has listed.';
      throw new Refusal('not_allowed', message, { field: 'email' });
    }
    await limits.count(SIGN_UPS, request.ip);
    const passwordHash = list ? null : await hash(password);
    const session = await db.transaction().execute(async (tx) => {
      const user = await tx
        .insertInto('users')
        .values({ email, passwordHash, createdAt: dateOn(clock), ...firstAllowance(services) })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      return user && !list ? admit(services, tx, user) : undefined;
    });
    if (session) return session;
    if (!list) {
      const message = 'This address already has an account. Sign in, or reset its password.';
      throw new Refusal('conflict', message, { field: 'email' });
    }
    await orderCode(services, 'sign_in', email, request.ip);
    return { codeSent: true as const };
  });

  router.add(accountEndpoints.signIn, async ({ body: { email, password }, request }) => {
    const { id, passwordHash } = await limits.guess(FAILURES, request.ip, () =>
      limits.guess(WRONG_PASSWORDS, email, async () => {
        const user = await findUser(db, { email });
        if ((await matches(user?.passwordHash, password)) && user) return user;
        throw wrongPassword();
      }),
    );
    return asUser(db, id, async (tx) => {
      const user = await findUser(tx, { id });
      if (user?.passwordHash !== passwordHash) throw wrongPassword();
      return admit(services, tx, user);
    });
  });

  router.add(accountEndpoints.requestCode, async ({ body, request }) => {
    await orderCode(services, 'sign_in', body.email, request.ip);
    return {};
  });

  router.add(accountEndpoints.signInWithCode, async ({ body, request }) => {
    const code = await limits.guess(FAILURES, request.ip, () =>
      limits.guess(WRONG_CODES, body.email, async () => {
        const user = await findUser(db, { email: body.email });
        const code =
          user && (await findLiveCode(services, { userId: user.id, purpose: 'sign_in' }));
        if ((await matches(code?.codeHash, body.code)) && code) return code;
        throw wrongCode();
      }),
    );
    const passwordHash = body.newPassword && (await hash(body.newPassword));
    return asUser(db, code.userId, async (tx) => {
      const writer = { tx, userId: code.userId };
      const user = await findUser(tx, { id: code.userId });
      if (!user || !(await spendCode(writer, code))) throw wrongCode();
      if (passwordHash) await handOver(services, writer, passwordHash);
      else if (!user.emailConfirmedAt) {
        const detail = { field: 'newPassword', reason: 'password_needed' };
        throw new Refusal('invalid', 'Choose a password to confirm this address.', detail);
      }
      return admit(services, tx, user);
    });
  });
}
