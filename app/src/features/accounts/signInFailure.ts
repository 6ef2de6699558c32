import { Refusal } from '@sqo/domain/refusals';

/** Rethrows a failed sign-in, in its own words if the server was out of reach. */
export function rethrowSignInFailure(error: unknown): never {
  const unreachable = error instanceof Refusal && error.body.error === 'unreachable';
  throw unreachable ? new Refusal('unreachable', "Can't sign in, retry") : error;
}
