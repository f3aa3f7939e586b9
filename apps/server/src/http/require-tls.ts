import type { ErrorBody } from '@kievit/domain';
import { HttpStatus } from '@nestjs/common';
import type { RequestHandler } from 'express';

const TLS_REQUIRED: ErrorBody = { code: 'tls_required', message: 'The request must use HTTPS.' };

/**
 * Rejects plain HTTP. A redirect would hide from a misconfigured client that it sends its bearer token unencrypted.
 * `request.secure` honours X-Forwarded-Proto only from the addresses in Express's `trust proxy` setting.
 */
export const requireTls: RequestHandler = (request, response, next) => {
  if (request.secure) next();
  else response.status(HttpStatus.FORBIDDEN).json(TLS_REQUIRED);
};
