import { z } from 'zod';

/** Each way in which a request can fail, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  signed_out: 401,
  no_allowance: 402,
  not_allowed: 403,
  not_found: 404,
  conflict: 409,
  photo_missing: 409,
  over_limit: 409,
  too_large: 413,
  bad_photo: 422,
  too_many: 429,
  server_error: 500,
  unreachable: 502,
  ai_unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalBody = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string().describe('For the user: what went wrong and what to do next.'),
  field: z.string().optional().describe('The input that the message belongs beside.'),
  reason: z.string().optional().describe('A finer code, for programs.'),
});
export type RefusalBody = z.infer<typeof refusalBody>;

/** An expected failure, whose message is written for the user. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(error: RefusalCode, message: string, detail?: Pick<RefusalBody, 'field' | 'reason'>) {
    super(message);
    this.body = { ...detail, error, message };
  }
}

/** The one answer for both a missing record and somebody else's. */
export function notAllowed(): Refusal {
  return new Refusal('not_allowed', 'Not allowed');
}

/** What to tell the user about any failure. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal ? error.message : 'Something went wrong. Please try again.';
}

/** The input as the schema reads it, or a refusal with the schema's first complaint. */
export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('invalid', issue?.message ?? 'Invalid input', { field: issue?.path.join('.') });
}
