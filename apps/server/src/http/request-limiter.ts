import { tooOften } from './refusal.ts';

interface RequestLimits {
  maxPendingCount: number;
  /** Keeps one account from occupying the whole queue. */
  maxPendingCountPerUser: number;
  /** The error for a request beyond `maxPendingCount`. */
  createBusyError: () => Error;
}

/** Bounds the memory and CPU that one expensive route takes in this process. */
export class RequestLimiter {
  /** One entry for each pending request. */
  private readonly pendingUserIds: string[] = [];
  private previousStep: Promise<unknown> = Promise.resolve();

  constructor(private readonly limits: RequestLimits) {}

  /** Runs `task` immediately, or rejects if too many tasks are pending. */
  async runTask<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    const { maxPendingCount, maxPendingCountPerUser, createBusyError } = this.limits;
    if (this.pendingUserIds.filter((id) => id === userId).length >= maxPendingCountPerUser) {
      throw tooOften(
        'too_often',
        `An account may have at most ${maxPendingCountPerUser} such requests pending.`,
      );
    }
    if (this.pendingUserIds.length >= maxPendingCount) throw createBusyError();
    this.pendingUserIds.push(userId);
    try {
      return await task();
    } finally {
      this.pendingUserIds.splice(this.pendingUserIds.indexOf(userId), 1);
    }
  }

  /** Runs `step`, the expensive part of a task, after all earlier steps have settled. */
  runExclusive<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.previousStep.then(step);
    this.previousStep = Promise.allSettled([result]);
    return result;
  }
}
