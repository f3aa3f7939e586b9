import { promisify } from 'node:util';
import { LIMITS } from '@kievit/domain';
import { Injectable, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import { raw, type Request, type Response } from 'express';
import { lastValueFrom, of } from 'rxjs';
import { getSession } from '../auth/session.guard.ts';
import { invalid, tooLarge, tooOften } from '../http/refusal.ts';
import { RequestLimiter } from '../http/request-limiter.ts';

/** Each size class has its own queue, so that a medium import never waits for a large one. */
export const SIZE_CLASSES = {
  large: { minBodyBytes: 1_000_000, maxPendingCount: 4, maxPendingCountPerUser: 2 },
  medium: { minBodyBytes: 100_000, maxPendingCount: 32, maxPendingCountPerUser: 8 },
};
/** A row needs one; the rest allows for brackets inside its texts. */
const MAX_OPENING_BRACKETS = 20 * LIMITS.importRows;

const bufferJsonBody = promisify(raw({ type: 'application/json', limit: LIMITS.importBytes }));

async function readBody(request: Request, response: Response): Promise<void> {
  try {
    await bufferJsonBody(request, response);
  } catch (error) {
    if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
      throw tooLarge('too_large', `The request body exceeds ${LIMITS.importBytes} bytes. Split the import.`);
    }
    throw invalid('invalid', 'The request body is incomplete or has an unsupported Content-Encoding.');
  }
}

/** A body of empty objects or arrays would take twenty times its size in memory once parsed. */
function assertBracketCount(bytes: Buffer): void {
  let bracketCount = 0;
  for (const bracket of Buffer.from('{[')) {
    for (let index = bytes.indexOf(bracket); index >= 0; index = bytes.indexOf(bracket, index + 1)) {
      bracketCount += 1;
      if (bracketCount > MAX_OPENING_BRACKETS) {
        throw tooLarge('too_large', `The request body has over ${MAX_OPENING_BRACKETS} opening brackets.`);
      }
    }
  }
}

function parseBody(bytes: unknown): unknown {
  if (!Buffer.isBuffer(bytes)) throw invalid('invalid', 'The request needs a body of type application/json.');
  assertBracketCount(bytes);
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw invalid('invalid', 'The request body is not valid JSON.');
  }
}

const countItems = (value: unknown) => (Array.isArray(value) ? value.length : 0);

/** Runs before schema validation, which would otherwise visit every row of an oversized import. */
function assertRowCount(body: { rows?: unknown; skippedRows?: unknown } | null): void {
  const rowCount = countItems(body?.rows) + countItems(body?.skippedRows);
  if (rowCount > LIMITS.importRows) {
    throw tooLarge(
      'too_large',
      `The import has ${rowCount} rows; the limit is ${LIMITS.importRows}. Split it.`,
    );
  }
}

/** The size of a chunked or compressed body is unknown until it has been read. */
const getMaxBodyBytes = ({ headers }: Request) =>
  headers['content-encoding'] ? Infinity : Number(headers['content-length'] ?? Infinity);

/**
 * Reads the body of an import. Interceptors run after guards, so an unauthenticated body is never buffered.
 * Bodies of one size class upload in parallel, and are then parsed and imported one at a time to bound memory.
 */
@Injectable()
export class ImportBodyInterceptor implements NestInterceptor {
  private readonly queues = Object.entries(SIZE_CLASSES).map(([name, { minBodyBytes, ...limits }]) => ({
    minBodyBytes,
    limiter: new RequestLimiter({
      ...limits,
      createBusyError: () =>
        tooOften(
          'too_often',
          `The server is at its limit of ${limits.maxPendingCount} ${name} imports. Retry later.`,
        ),
    }),
  }));

  async intercept(context: ExecutionContext, next: CallHandler<unknown>) {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    const runImport = () => {
      request.body = parseBody(request.body);
      assertRowCount(request.body as object | null);
      return lastValueFrom(next.handle());
    };

    const limiter = this.queues.find(({ minBodyBytes }) => getMaxBodyBytes(request) >= minBodyBytes)?.limiter;
    if (!limiter) {
      await readBody(request, response);
      return of(await runImport());
    }
    const batch = await limiter.runTask(getSession(context).userId, async () => {
      await readBody(request, response);
      return limiter.runExclusive(runImport);
    });
    return of(batch);
  }
}
