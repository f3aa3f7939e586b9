import type { Page, UserChanges } from '@kievit/domain';
import type { InboxEntry } from '@kievit/domain/alerts';
import type { Account, ApiClient } from '../../../../test/support/api-client.ts';
import type { TestServer } from './test-server.ts';

/** Creates an account whose push token equals its id. */
export async function createRecipient(
  api: ApiClient,
  wishedSpeciesIds: string[] = [],
  settings: UserChanges = {},
): Promise<Account> {
  const account = await api.signUp('Bas');
  await account.patch('/me', { pushToken: account.id, ...settings });
  for (const speciesId of wishedSpeciesIds) await account.put(`/me/wishes/${speciesId}`);
  return account;
}

/** Waits for the background jobs, then returns the pushes that `server` sent to `recipient`. */
export async function listPushes(server: Pick<TestServer, 'jobsDone' | 'pushes'>, recipient: Account) {
  await server.jobsDone();
  return server.pushes.to(recipient.id);
}

export const listInbox = async (account: Account) =>
  (await account.get<Page<InboxEntry>>('/notifications')).items;

export const listDueEntries = async (account: Account) =>
  (await account.get<Page<InboxEntry>>('/notifications/due')).items;
