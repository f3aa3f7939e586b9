import type { MutationKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/**
 * Returns the variables of the first matching mutation after the last successful one. A rollback must undo that
 * mutation, because each later one started from an optimistic value. Returns undefined after a sign-out has
 * cleared the cache.
 */
export function findFirstUnconfirmedChange<Variables>(
  mutationKey: MutationKey,
  isMatch: (variables: Variables) => boolean,
): Variables | undefined {
  const mutations = queryClient
    .getMutationCache()
    .findAll({ mutationKey, predicate: ({ state }) => isMatch(state.variables as Variables) });
  const lastSuccessIndex = mutations.map(({ state }) => state.status).lastIndexOf('success');
  return mutations[lastSuccessIndex + 1]?.state.variables as Variables | undefined;
}
