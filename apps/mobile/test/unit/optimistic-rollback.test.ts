import { MutationObserver } from '@tanstack/react-query';
import { beforeEach, expect, it } from 'vitest';
import { findFirstUnconfirmedChange } from '@/services/optimistic-rollback';
import { queryClient } from '@/services/query-client';

const MUTATION_KEY = ['toggle'];

async function runMutation(change: string, outcome: 'success' | 'error'): Promise<void> {
  const observer = new MutationObserver<null, Error, string>(queryClient, {
    mutationKey: MUTATION_KEY,
    mutationFn: () => (outcome === 'success' ? Promise.resolve(null) : Promise.reject(new Error('Timeout'))),
    meta: { showsOwnError: true },
  });
  await Promise.allSettled([observer.mutate(change)]);
}

const findOwlChange = () =>
  findFirstUnconfirmedChange<string>(MUTATION_KEY, (change) => change.endsWith('owl'));

beforeEach(() => queryClient.clear());

it('returns the first of two failed changes', async () => {
  await runMutation('add owl', 'error');
  await runMutation('remove owl', 'error');
  expect(findOwlChange()).toBe('add owl');
});

it('skips the changes up to the last success', async () => {
  await runMutation('add owl', 'error');
  await runMutation('add owl', 'success');
  await runMutation('remove owl', 'error');
  expect(findOwlChange()).toBe('remove owl');
});

it('ignores changes that do not match', async () => {
  await runMutation('add owl', 'error');
  await runMutation('add heron', 'success');
  expect(findOwlChange()).toBe('add owl');
});

it('returns undefined after the cache is cleared', async () => {
  await runMutation('add owl', 'error');
  queryClient.clear();
  expect(findOwlChange()).toBeUndefined();
});
