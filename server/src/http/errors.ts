import { Refusal } from '@sqo/domain/refusals';
import type { FastifyBaseLogger, FastifyError } from 'fastify';

/** Any failure as the caller sees it. What we did not expect is logged, and says nothing of itself. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large', 'This is too large to send.');
  if (statusCode === 429) return new Refusal('too_many', 'Too many requests. Wait a minute.');
  if (statusCode < 500) return new Refusal('invalid', message);
  log.error({ err: error }, 'request failed');
  return new Refusal('server_error', 'The server had a problem. Please try again.');
}
