import type { ErrorBody } from '@kievit/domain';
import { HttpException, HttpStatus } from '@nestjs/common';

/** An error that a client can act on. The app picks its wording by `code`. */
export class Refusal extends HttpException {
  constructor(
    status: HttpStatus,
    readonly body: ErrorBody,
  ) {
    super(body, status);
  }
}

const refusalWith = (status: HttpStatus) => (code: string, message: string) =>
  new Refusal(status, { code, message });

export const invalid = refusalWith(HttpStatus.BAD_REQUEST);
export const conflict = refusalWith(HttpStatus.CONFLICT);
export const tooLarge = refusalWith(HttpStatus.PAYLOAD_TOO_LARGE);
export const tooOften = refusalWith(HttpStatus.TOO_MANY_REQUESTS);
export const unavailable = refusalWith(HttpStatus.SERVICE_UNAVAILABLE);

/** Also the answer for what exists but is not the caller's to see, so that the two cannot be told apart. */
export const notFound = (what: string) =>
  new Refusal(HttpStatus.NOT_FOUND, { code: 'not_found', message: `There is no such ${what}.` });
