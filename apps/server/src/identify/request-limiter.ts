import { tooOften, unavailable } from '../http/refusal.ts';

/** A full queue takes about 3 s, well within the app's 10 s timeout. */
export const MAX_PENDING_REQUESTS = 24;
/** Keeps one account from occupying the whole queue. */
export const MAX_PENDING_REQUESTS_PER_USER = 12;

/** Bounds the photos that are waiting or in progress. Unlike piscina's `maxQueue`, it rejects before decoding. */
export class RequestLimiter {
  /** One entry for each pending request. */
  private readonly pendingUserIds: string[] = [];

  async runTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    if (this.pendingUserIds.filter((id) => id === userId).length >= MAX_PENDING_REQUESTS_PER_USER) {
      throw tooOften(
        'too_often',
        `An account may have at most ${MAX_PENDING_REQUESTS_PER_USER} pending photos.`,
      );
    }
    if (this.pendingUserIds.length >= MAX_PENDING_REQUESTS) {
      throw unavailable('recognition_busy', `The queue is at its limit of ${MAX_PENDING_REQUESTS} photos.`);
    }
    this.pendingUserIds.push(userId);
    try {
      return await task();
    } finally {
      this.pendingUserIds.splice(this.pendingUserIds.indexOf(userId), 1);
    }
  }
}
