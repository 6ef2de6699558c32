import type { PinChange } from '@sqo/domain/devices';
import type { Endpoint, ReplyOf } from '@sqo/domain/endpoints';
import type { AnswerStyle } from '@sqo/domain/explanations';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import type { Call, Router } from '../../http/router';
import { sha256 } from '../../http/secrets';
import { bearerToken } from '../../http/sessions';

/** A calculator's claim, as it stood when the request came. */
export interface Link {
  deviceId: string;
  claimId: string;
  userId: string;
  name: string;
  claimedAt: number;
  pinHash: string | null;
  pinNumber: number;
  offeredChange: PinChange | null;
  defaultStyle: AnswerStyle;
  suspended: boolean;
}

interface Caller {
  id: string;
  link: Link | null;
}

const CALLER = `
  select id, (select to_json(link) from (
    select devices.id as "deviceId", claim_id as "claimId", user_id as "userId", name,
      ms(claimed_at) as "claimedAt", pin_hash as "pinHash", pin_number as "pinNumber",
      offered_change as "offeredChange", default_style as "defaultStyle",
      suspended_at is not null as suspended
    from devices join users on users.id = user_id where devices.id = calculators.id
  ) link) as link
  from calculators where secret_hash = $1`;

export async function identify(pool: pg.Pool, request: FastifyRequest): Promise<Caller> {
  const values = [sha256(bearerToken(request))];
  const [caller] = (await pool.query<Caller>({ name: 'calculator', text: CALLER, values })).rows;
  if (!caller) throw new Refusal('signed_out', 'The server does not know this calculator.');
  if (caller.link?.suspended) {
    throw new Refusal('not_allowed', "The owner's account is suspended.", { reason: 'suspended' });
  }
  return caller;
}

type Params = Partial<Record<'id' | 'claimId', string>>;

/** For the routes under a calculator's own id, which it may call linked or not. */
export function asItself({ id, link }: Caller, params: Params): Link | null {
  if (params.id?.toLowerCase() !== id) throw notAllowed();
  return link;
}

/** For the routes under a claim's id. What was queued under an earlier claim reaches nobody. */
export function underClaim({ link }: Caller, params: Params): Link {
  if (link && params.claimId?.toLowerCase() === link.claimId) return link;
  throw new Refusal('not_allowed', 'This calculator has been unlinked.', { reason: 'unlinked' });
}

export type AddRoute<Admitted> = <E extends Endpoint>(
  endpoint: E,
  handler: (admitted: Admitted, call: Call<E>) => Promise<ReplyOf<E>>,
) => void;

/** Adds routes whose guard checks the secret and then `admit`, whose result the handler gets. */
export function guardedBy<Admitted>(
  admit: (caller: Caller, params: Params) => Admitted,
  router: Router,
  pool: pg.Pool,
): AddRoute<Admitted> {
  const admitted = new WeakMap<FastifyRequest, Admitted>();
  async function guard(request: FastifyRequest): Promise<string> {
    const caller = await identify(pool, request);
    admitted.set(request, admit(caller, request.params as Params));
    return caller.id;
  }
  return (endpoint, handler) =>
    router.add(endpoint, (call) => handler(admitted.get(call.request) as Admitted, call), {
      guard,
    });
}
