import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { parts } from '@/platform/parts';
import { uploadPhoto } from '../api/photos';
import { restrictToAccount } from '../api/restrict-to-account';
import { createSighting, deleteSighting, updateSighting } from '../api/sightings';
import { cacheSyncedSighting, refreshQueriesAfterSync } from '../logbook-cache';
import { keysStartingWith, readStored, storeEssential } from '../storage';
import { Outbox, systemClock, type OutboxStorage } from './core';

const storage: OutboxStorage = {
  listKeys: keysStartingWith,
  readValue: readStored,
  writeValue: storeEssential,
  removeValue: (key) => AsyncStorage.removeItem(key),
};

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
