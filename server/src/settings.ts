import { z } from 'zod';

const count = (fallback: number, min = 1): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number('must be a number').int('must be a whole number').min(min).default(fallback);
const seconds = (fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number('must be a number').positive().default(fallback);
const needs = (example: string): string => `must be set, like ${example}`;
const webAddress = (example: string): z.ZodURL =>
  z
    .url({ protocol: /^https?$/, error: needs(example) })
    .overwrite((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const settings = z.object({
  DATABASE_URL: z.string(needs('postgres://user:password@localhost/study')),
  PUBLIC_URL: webAddress('https://study.example.org'),
  MEDIA_DIR: z.string(needs('/var/lib/study/media')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: needs('smtps://user:password@mail.example.org') }),
  MAIL_FROM: z.string(needs('study@example.org')),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(3000, 0),
  TRUST_PROXY: list.default(['loopback']),
  SIGN_UP_ALLOWED: list.optional(),
  REQUESTS_PER_MINUTE: count(3000),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  ALLOWANCE_UNITS: count(10, 0),
  ALLOWANCE_PERIOD_HOURS: count(24),
  FAILED_ATTEMPTS_PER_HOUR: count(20),
  MODEL_URL: webAddress('http://localhost:11434/v1').optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_SLOTS: count(1),
  MODEL_TIMEOUT_SECONDS: seconds(60),
  QUEUE_WAIT_SECONDS: seconds(120),
  QUEUE_LENGTH: count(30),
});

export type Settings = z.infer<typeof settings>;

/** A fault in how the server was set up. Its message says how to fix it, and needs no stack. */
export class SetupError extends Error {}

/** A variable that is blank counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new SetupError(faults.join('\n'));
}

/** For an entry point's `catch`. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
