import type { ErrorBody } from '@kievit/domain';
import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { getSqlState } from '../database/database.ts';
import { Refusal } from './refusal.ts';

const CODE_BY_STATUS: Record<number, string> = {
  400: 'invalid',
  401: 'signed_out',
  404: 'not_found',
  413: 'too_large',
  429: 'too_often',
};
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Gives every error the shape `{code, message}`, and tells nothing of an unexpected one. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    // The client disconnected during its upload, which is not a server error.
    if (request.destroyed && !request.complete) return;
    const response = host.switchToHttp().getResponse<Response>();
    const [status, body] = this.buildResponse(error);
    if (response.headersSent) response.destroy();
    else response.status(status).type('json').set('Cache-Control', 'no-store').json(body);
  }

  private buildResponse(error: unknown): [number, ErrorBody] {
    if (error instanceof Refusal) return [error.getStatus(), error.body];
    if (error instanceof HttpException) {
      return [
        error.getStatus(),
        { code: CODE_BY_STATUS[error.getStatus()] ?? 'refused', message: error.message },
      ];
    }
    // Services check references and ids first, so these violations mean that a concurrent request came between.
    if (getSqlState(error) === FOREIGN_KEY_VIOLATION) {
      return [409, { code: 'just_removed', message: 'A concurrent request deleted a referenced resource.' }];
    }
    if (getSqlState(error) === UNIQUE_VIOLATION) {
      return [
        409,
        { code: 'id_taken', message: 'A concurrent request created a resource with the same id.' },
      ];
    }
    this.logger.error(error);
    return [500, { code: 'server_error', message: 'Something went wrong on the server. Try again.' }];
  }
}
