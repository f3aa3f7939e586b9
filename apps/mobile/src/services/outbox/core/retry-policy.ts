import { SECOND_MS } from '@kievit/domain';
import { ApiError, isRefusal } from '../../api/api-error.ts';

export const MAX_FAILURE_COUNT = 5;
const MAX_BACKOFF_MS = 16 * SECOND_MS;

/** 2, 4, 8 and then 16 seconds, so that a queue syncs within 30 seconds of the server being reachable. */
export const getBackoffMs = (failureCount: number) => Math.min(MAX_BACKOFF_MS, 2 ** failureCount * SECOND_MS);

export const getErrorCode = (error: unknown) => (error instanceof ApiError ? error.code : 'other');

/** Null is a request without a response: a phone with a weak signal still reports that it is online. */
const UNAVAILABLE_STATUSES = [null, 401, 408, 429];
const TRANSIENT_CODES = ['unknown_photo', 'just_removed'];

/**
 * - `unavailable` says nothing about the entry: the whole queue pauses and `failureCount` stays the same.
 * - `transient` increments `failureCount`, and the entry is retried after a backoff.
 * - `permanent` marks the entry as failed at once.
 */
export function classifyError(error: unknown): 'unavailable' | 'transient' | 'permanent' {
  if (!(error instanceof ApiError) || TRANSIENT_CODES.includes(error.code)) return 'transient';
  if (UNAVAILABLE_STATUSES.includes(error.status)) return 'unavailable';
  return isRefusal(error) ? 'permanent' : 'transient';
}
