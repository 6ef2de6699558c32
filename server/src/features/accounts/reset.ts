import { hash } from '@node-rs/argon2';
import { accountEndpoints, newPassword } from '@sqo/domain/accounts';
import type { Endpoint } from '@sqo/domain/endpoints';
import { z } from 'zod';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { handOver } from './access';
import { findLiveCode, orderCode, resetCodeHash, spendCode } from './mailedCodes';
import { RESET_DONE, RESET_EXPIRED, resetForm } from './resetPage';

const openLink = {
  method: 'GET',
  path: '/reset',
  summary: 'The page that a reset link opens. Opening it does not use the link up',
  access: 'public',
  query: z.object({ code: z.string().default('') }),
  reply: 'text/html; charset=utf-8',
} as const satisfies Endpoint;

const submitForm = {
  method: 'POST',
  path: '/reset',
  summary: 'Sets the new password and ends every session',
  access: 'public',
  body: z.object({ code: z.string(), password: z.string() }),
  reply: openLink.reply,
} as const satisfies Endpoint;

export function serveReset(router: Router, services: Services): void {
  const find = (code: string): ReturnType<typeof findLiveCode> =>
    findLiveCode(services, { purpose: 'reset', codeHash: resetCodeHash(code) });

  router.add(accountEndpoints.requestReset, async ({ body, request }) => {
    await orderCode(services, 'reset', body.email, request.ip);
    return {};
  });

  router.add(openLink, async ({ query }) =>
    (await find(query.code)) ? resetForm(query.code) : RESET_EXPIRED,
  );

  router.add(submitForm, async ({ body }) => {
    const code = await find(body.code);
    if (!code) return RESET_EXPIRED;
    const password = newPassword.safeParse(body.password);
    if (!password.success) return resetForm(body.code, password.error.issues[0]?.message);
    const passwordHash = await hash(password.data);
    return asUser(services.db, code.userId, async (tx) => {
      const writer = { tx, userId: code.userId };
      if (!(await spendCode(writer, code))) return RESET_EXPIRED;
      await handOver(services, writer, passwordHash);
      return RESET_DONE;
    });
  });
}
