import { Logger as NestLogger, type LoggerService } from '@nestjs/common';
import type { RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drivers attach parameters and whole requests to their errors, so only these fields are kept. */
const describeError = (error: unknown) =>
  error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);

function describeOutcome(response: Response): string {
  if (response.statusCode >= 500) return 'request errored';
  return response.writableFinished ? 'request completed' : 'request aborted';
}

/**
 * Logs a route's pattern and never its address, headers or body, which hold positions, names and tokens.
 * pino-http would create two child loggers per request, and serialize the headers even if they are not logged.
 */
export function logRequests(logger: Logger): RequestHandler {
  let requestCount = 0;
  return (request, response, next) => {
    const reqId = ++requestCount;
    const startedAt = Date.now();
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      logger.info(
        { reqId, method: request.method, route, status: response.statusCode, ms: Date.now() - startedAt },
        describeOutcome(response),
      );
    });
    next();
  };
}

/** Sends what Nest's `Logger` is given to the same log. */
export function toNestLogger(logger: Logger): LoggerService {
  const at =
    (level: 'debug' | 'info' | 'warn' | 'error') =>
    (message: unknown, ...rest: unknown[]) => {
      const context = rest.at(-1);
      if (message instanceof Error) logger[level]({ context, err: message }, message.name);
      else logger[level]({ context }, String(message));
    };
  return { log: at('debug'), warn: at('warn'), error: at('error') };
}

/**
 * Call from an entry point. graphile-worker does not await the query that releases a finished or failed job, so
 * a database connection lost at that moment would end the process. The job runs again when its lock expires.
 */
export function logUnhandledRejections(): void {
  const logger = new NestLogger('UnhandledRejection');
  process.on('unhandledRejection', (error) => logger.error(error));
}
