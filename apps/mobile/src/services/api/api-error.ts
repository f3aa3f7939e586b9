/** Why a request failed. `code` is the server's, or `unreachable` or `timeout` when it gave no answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Null when there was no answer. */
    readonly status: number | null,
  ) {
    super(message);
  }
}

export const statusOf = (error: unknown) => (error instanceof ApiError ? error.status : null);

/** The server understood the request and said no, so asking again will not help. */
export function isRefusal(error: unknown): boolean {
  const status = statusOf(error);
  return status !== null && status < 500 && status !== 408 && status !== 429;
}
