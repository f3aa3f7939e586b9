import { promisify } from 'node:util';
import { LIMITS } from '@kievit/domain';
import { Injectable, type CallHandler, type ExecutionContext, type NestInterceptor } from '@nestjs/common';
import { json, type Request, type Response } from 'express';
import { invalid, tooLarge } from '../http/refusal.ts';

const parseJsonBody = promisify(json({ limit: LIMITS.importBytes }));

async function readBody(request: Request, response: Response): Promise<void> {
  try {
    await parseJsonBody(request, response);
  } catch (error) {
    if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
      throw tooLarge('too_large', `The request body exceeds ${LIMITS.importBytes} bytes. Split the import.`);
    }
    throw invalid('invalid', 'The request body is not valid JSON.');
  }
}

const countItems = (value: unknown) => (Array.isArray(value) ? value.length : 0);

/** Runs before schema validation, which would otherwise visit every row of an oversized import. */
function assertRowCount(body: { rows?: unknown; skippedRows?: unknown } | undefined): void {
  const rowCount = countItems(body?.rows) + countItems(body?.skippedRows);
  if (rowCount > LIMITS.importRows) {
    throw tooLarge(
      'too_large',
      `The import has ${rowCount} rows; the limit is ${LIMITS.importRows}. Split it.`,
    );
  }
}

/** Reads the large JSON body. Interceptors run after guards, so an unauthenticated body is never buffered. */
@Injectable()
export class ImportBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler) {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    await readBody(request, http.getResponse<Response>());
    assertRowCount(request.body as object | undefined);
    return next.handle();
  }
}
