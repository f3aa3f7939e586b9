import 'reflect-metadata';
import { LIMITS } from '@kievit/domain';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import type { ServerParts } from './core/core.module.ts';
import { createLog, logRequests, toNestLogger } from './core/logging.ts';
import type { Settings } from './settings.ts';

/** Below this, compressing costs more time than sending saves. */
const COMPRESS_FROM_BYTES = 30_000;

/** Answers are personal unless their route says otherwise. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** An import's large body is read by its own route, and only once the caller is known. */
const isSmallJson = (request: Request) =>
  Boolean(request.is('json')) && !(request.method === 'POST' && request.path === '/imports');

/** Builds the server on a migrated database. The caller may add routes, and then calls `listen`. */
export async function createServer(settings: Settings, parts: ServerParts): Promise<NestExpressApplication> {
  const log = createLog(settings.LOG_LEVEL, parts.logDestination);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(settings, parts), {
    logger: toNestLogger(log),
    bodyParser: false,
    abortOnError: false,
  });
  app.set('etag', false);
  app.use(logRequests(log), helmet(), forbidCaching, compression({ threshold: COMPRESS_FROM_BYTES }));
  app.useBodyParser('json', { limit: LIMITS.bodyBytes, type: (request) => isSmallJson(request as Request) });
  return app;
}
