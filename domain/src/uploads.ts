import { z } from 'zod';
import type { Endpoint } from './endpoints';
import { id } from './fields';

/** Photos that an account has uploaded but not yet saved or sent. */
export const STAGED_UPLOADS = { perAccount: 500, hours: 24 } as const;

export const uploadPhoto = {
  method: 'PUT',
  path: '/uploads/:id',
  summary:
    'Stages the multipart field `photo` for the question or message that will have this id. A repeat changes nothing',
  access: 'session',
  params: z.object({ id }),
  reply: z.object({ width: z.int(), height: z.int() }),
} as const satisfies Endpoint;
