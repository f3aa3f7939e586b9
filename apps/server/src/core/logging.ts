import { Logger as NestLogger, type LoggerService } from '@nestjs/common';
import type { Request } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Drivers attach parameters and whole requests to their errors, so only these fields are kept. */
const describeError = (error: unknown) =>
  error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);

/** Logs a route's pattern and never its address, headers or body, which hold positions, names and tokens. */
export const logRequests = (logger: Logger) => {
  const summary = (
    request: Request,
    { statusCode }: { statusCode: number },
    { responseTime }: { responseTime: number },
  ) => ({
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: statusCode,
    ms: responseTime,
  });
  return pinoHttp<Request>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: summary,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      summary(request, response, timing),
  });
};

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
