import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { parts } from '@/platform/parts';
import { accountIdOf, useSession } from '@/stores/session';
import { uploadPhoto } from '../api/photos';
import { createSighting, deleteSighting, updateSighting } from '../api/sightings';
import { cacheSyncedSighting, refreshQueriesAfterSync } from '../logbook-cache';
import { keysStartingWith, readStored, storeEssential } from '../storage';
import { ApiError, Outbox, systemClock, type OutboxStorage } from './core';

const storage: OutboxStorage = {
  listKeys: keysStartingWith,
  readValue: readStored,
  writeValue: storeEssential,
  removeValue: (key) => AsyncStorage.removeItem(key),
};

/** The API client sends the current token, which must never carry another account's entry. */
function restrictToAccount<Args extends unknown[], Result>(
  accountId: string,
  sendRequest: (...args: Args) => Promise<Result>,
) {
  return (...args: Args) =>
    accountIdOf(useSession.getState()) === accountId
      ? sendRequest(...args)
      : Promise.reject(new ApiError('signed_out', `Account ${accountId} is not signed in`, 401));
}

function createOutbox(accountId: string): Outbox {
  return new Outbox({
    accountId,
    storage,
    transport: {
      uploadPhoto: restrictToAccount(accountId, uploadPhoto),
      createSighting: restrictToAccount(accountId, createSighting),
      updateSighting: restrictToAccount(accountId, updateSighting),
      deleteSighting: restrictToAccount(accountId, deleteSighting),
    },
    photoFiles: parts().photoFiles,
    clock: systemClock,
    connectivity: onlineManager,
    onSynced: cacheSyncedSighting,
    onBatchSynced: () => void refreshQueriesAfterSync(),
  });
}

const outboxesByAccount = new Map<string, Outbox>();

/** One instance per account, so that its storage keys have a single writer across sign-outs. */
export function getOutbox(accountId: string): Outbox {
  const outbox = outboxesByAccount.get(accountId) ?? createOutbox(accountId);
  outboxesByAccount.set(accountId, outbox);
  return outbox;
}
