import 'reflect-metadata';
import { LIMITS } from '@kievit/domain';
import type { NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import type { ServerParts } from './core/core.module.ts';
import { createLog, logRequests, toNestLogger } from './core/logging.ts';
import { StablePrototypeAdapter } from './http/express-adapter.ts';
import { serveOpenApiDocument } from './http/openapi.ts';
import { requireTls } from './http/require-tls.ts';
import type { Settings } from './settings.ts';

/** Below this, compressing costs more time than sending saves. */
const COMPRESS_FROM_BYTES = 30_000;
/** On JSON, zlib's default level 6 takes 60% longer and saves 5% of the bytes. */
const GZIP_LEVEL = 3;
/** Each output chunk costs a thread pool task and a socket write. A list or a radar fits in one of this size. */
const GZIP_CHUNK_BYTES = 128 * 1024;

/** Answers are personal unless their route says otherwise. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** An import's large body is read by its own route, and only once the caller is known. */
const isSmallJson = (request: Request) =>
  Boolean(request.is('json')) && !(request.method === 'POST' && request.path === '/imports');

export interface TlsOptions {
  /** The certificate and key, when this process terminates TLS. */
  httpsOptions: NestApplicationOptions['httpsOptions'];
  /** IP addresses and CIDR ranges of the proxies whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
}

/**
 * Migrates the database and builds the server. The caller may add routes before it calls `listen`.
 * With `tlsOptions`, every plain HTTP request is rejected.
 */
export async function createServer(
  settings: Settings,
  parts: ServerParts,
  tlsOptions?: TlsOptions,
): Promise<NestExpressApplication> {
  const log = createLog(settings.LOG_LEVEL, parts.logDestination);
  const adapter = new StablePrototypeAdapter();
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(settings, parts), adapter, {
    logger: toNestLogger(log),
    bodyParser: false,
    abortOnError: false,
    httpsOptions: tlsOptions?.httpsOptions,
  });
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(
    logRequests(log),
    helmet(),
    forbidCaching,
    compression({ threshold: COMPRESS_FROM_BYTES, level: GZIP_LEVEL, chunkSize: GZIP_CHUNK_BYTES }),
  );
  if (tlsOptions) {
    app.set('trust proxy', tlsOptions.trustedProxies);
    app.use(requireTls);
  }
  app.useBodyParser('json', { limit: LIMITS.bodyBytes, type: (request) => isSmallJson(request as Request) });
  serveOpenApiDocument(app);
  return app;
}
