import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** JSON lines that hold no secret and nothing that a user wrote. */
export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      // A query can hold a reset code.
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      // A database error's other fields can quote the row.
      err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
    },
  };
}
