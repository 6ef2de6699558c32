import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** One line for each request, with its outcome, where Fastify would write two. */
export class RequestLog extends LogController {
  override incomingRequest(req: FastifyRequest): void {
    req.log.debug({ req }, 'incoming request');
  }

  override requestCompleted(err: Error | null, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) req.log.error({ ...line, err }, 'request errored');
    else req.log.info(line, 'request completed');
  }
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
