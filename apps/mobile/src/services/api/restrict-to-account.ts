import { accountIdOf, useSession } from '@/stores/session';
import { ApiError } from './api-error';

/** The API client sends the current token, which must never carry another account's delayed request. */
export function restrictToAccount<Args extends unknown[], Result>(
  accountId: string,
  sendRequest: (...args: Args) => Promise<Result>,
) {
  return (...args: Args) =>
    accountIdOf(useSession.getState()) === accountId
      ? sendRequest(...args)
      : Promise.reject(new ApiError('signed_out', `Account ${accountId} is not signed in`, 401));
}
