import { parts } from '@/platform/parts';
import { useSession } from '@/stores/session';
import { statusOf } from './api/api-error';
import { deleteMe } from './api/me';
import { wipeOutbox } from './outbox';
import { wipeAccountStorage } from './storage';

async function wipeLocalAccount(accountId: string): Promise<void> {
  // Ending the session first stops the outbox and clears the token and the query and image caches.
  useSession.setState({ token: null });
  await wipeOutbox(accountId);
  await wipeAccountStorage(accountId);
  parts().documents.deleteDownloads();
}

/** Deletes the signed-in account on the server, then everything that this device stores for `accountId`. */
export async function deleteAccount(accountId: string): Promise<void> {
  try {
    await deleteMe();
  } catch (error) {
    // A retry after a lost response gets 401, because the first request revoked the token.
    if (statusOf(error) === 401) await wipeLocalAccount(accountId);
    throw error;
  }
  await wipeLocalAccount(accountId);
}
