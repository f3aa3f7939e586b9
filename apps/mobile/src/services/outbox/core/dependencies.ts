import type { NewSighting, Photo, Sighting, SightingChanges } from '@kievit/domain';
import type { PhotoFiles } from '../../../platform/photo-files.ts';

/** A key-value store of JSON values. */
export interface OutboxStorage {
  listKeys(prefix: string): Promise<string[]>;
  readValue(key: string): Promise<unknown>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
}

/** Every method rejects with an `ApiError`, whose `status` is null when no response arrived. */
export interface OutboxTransport {
  uploadPhoto(uri: string): Promise<Photo>;
  createSighting(sighting: NewSighting): Promise<Sighting>;
  updateSighting(id: string, changes: SightingChanges): Promise<Sighting>;
  deleteSighting(id: string): Promise<unknown>;
}

export interface OutboxClock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface OutboxDependencies {
  accountId: string;
  storage: OutboxStorage;
  transport: OutboxTransport;
  photoFiles: Pick<PhotoFiles, 'keep' | 'uriOf' | 'remove'>;
  clock: OutboxClock;
  connectivity: Connectivity;
  /** Called just before a sent entry leaves the outbox. `sighting` is null when the server no longer has it. */
  onSynced?: (id: string, sighting: Sighting | null) => Promise<void> | void;
  /** Called when sending stops after at least one entry was synced. */
  onBatchSynced?: () => void;
}

export const systemClock: OutboxClock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
