import { z } from 'zod';
import type { Endpoint } from './endpoints';
import { id, withCommas } from './fields';
import { Refusal } from './refusals';

export const QUESTIONS_PER_SHEET = 2000;

export function requireFitsSheet(questions: number): void {
  if (questions <= QUESTIONS_PER_SHEET) return;
  const message = `A sheet holds ${withCommas(QUESTIONS_PER_SHEET)} questions. Move some to another course first.`;
  throw new Refusal('over_limit', message);
}

export const exportEndpoints = {
  sheet: {
    method: 'GET',
    path: '/courses/:id/sheet',
    summary:
      'A course as one printable page that needs no other file, with the answers at the back',
    access: 'session',
    params: z.object({ id }),
    reply: 'text/html',
  },
  archive: {
    method: 'GET',
    path: '/account/export',
    summary: "All of the account's records as JSON, and its photos",
    access: 'session',
    reply: 'application/zip',
  },
} as const satisfies Record<string, Endpoint>;
