import type { OutboxDependencies } from './dependencies.ts';
import type { EntryStore } from './entry-store.ts';
import type { StoredEntry } from './entry.ts';
import { classifyError, getBackoffMs, getErrorCode, MAX_FAILURE_COUNT } from './retry-policy.ts';
import { sendEntry, uploadLocalPhoto } from './send-entry.ts';

type CancelTimer = () => void;

/** Sends the store's queued entries in order, one request at a time. */
export class Sender {
  /** The timers of entries that are held back, by sighting id. */
  private readonly entryDelays = new Map<string, CancelTimer>();
  private cancelPause: CancelTimer | null = null;
  private consecutivePauseCount = 0;
  private unsubscribeConnectivity: (() => void) | null = null;
  private isSending = false;

  constructor(
    private readonly store: EntryStore,
    private readonly dependencies: OutboxDependencies,
  ) {}

  startSending(): void {
    this.unsubscribeConnectivity ??= this.dependencies.connectivity.subscribe(() => this.resumeQueue());
    this.resumeQueue();
  }

  /** A request in flight finishes, and no further entry is started. */
  stopSending(): void {
    this.unsubscribeConnectivity?.();
    this.unsubscribeConnectivity = null;
    this.clearPause();
    this.clearEntryDelays();
  }

  delayEntry(id: string, delayMs: number): void {
    this.entryDelays.get(id)?.();
    const cancelTimer = this.dependencies.clock.startTimer(() => {
      this.entryDelays.delete(id);
      this.requestSending();
    }, delayMs);
    this.entryDelays.set(id, cancelTimer);
  }

  clearEntryDelays(): void {
    for (const cancelTimer of this.entryDelays.values()) cancelTimer();
    this.entryDelays.clear();
  }

  resumeQueue(): void {
    this.clearPause();
    this.requestSending();
  }

  requestSending(): void {
    if (!this.isSending) void this.sendDueEntries();
  }

  private isStarted(): boolean {
    return this.unsubscribeConnectivity !== null;
  }

  private clearPause(): void {
    this.cancelPause?.();
    this.cancelPause = null;
  }

  private pauseQueue(): void {
    if (!this.isStarted()) return;
    this.consecutivePauseCount += 1;
    const delayMs = getBackoffMs(this.consecutivePauseCount);
    this.cancelPause = this.dependencies.clock.startTimer(() => this.resumeQueue(), delayMs);
  }

  private findDueEntry(): StoredEntry | undefined {
    if (!this.isStarted() || this.cancelPause || !this.dependencies.connectivity.isOnline()) return undefined;
    return this.store
      .getEntries()
      .find(({ status, sighting }) => status === 'queued' && !this.entryDelays.has(sighting.id));
  }

  private async sendDueEntries(): Promise<void> {
    this.isSending = true;
    let hasSynced = false;
    for (let entry = this.findDueEntry(); entry; entry = this.findDueEntry()) {
      try {
        if (await this.processEntry(entry)) hasSynced = true;
        this.consecutivePauseCount = 0;
      } catch {
        this.pauseQueue();
      }
    }
    this.isSending = false;
    if (hasSynced) this.dependencies.onBatchSynced?.();
  }

  /**
   * Performs the next step of `entry`: the photo upload, or else the sighting request. They are separate steps
   * so that an edit or delete during a long upload takes effect before the sighting is sent.
   * Resolves with whether the sighting was sent. Rejects when the server or the storage is unavailable.
   */
  private async processEntry(entry: StoredEntry): Promise<boolean> {
    try {
      if (entry.localPhoto?.uploadedId === null) {
        await this.uploadPhoto(entry.sighting.id, entry.localPhoto.path);
        return false;
      }
      await this.syncEntry(entry);
      return true;
    } catch (error) {
      if (classifyError(error) !== 'unavailable') {
        await this.recordFailure(entry, error);
        return false;
      }
      // A photo that is too large for the signal must not block the smaller requests behind it.
      if (getErrorCode(error) === 'timeout' && entry.localPhoto) await this.moveEntryToEnd(entry);
      throw error;
    }
  }

  private async uploadPhoto(id: string, path: string): Promise<void> {
    const uploadedId = await uploadLocalPhoto(this.dependencies, path);
    await this.store.runExclusive(async () => {
      const entry = this.store.getEntry(id);
      if (entry?.localPhoto?.path !== path) return;
      await this.store.saveEntry({ ...entry, localPhoto: { ...entry.localPhoto, uploadedId } });
    });
  }

  private async syncEntry(entry: StoredEntry): Promise<void> {
    const sighting = await sendEntry(this.dependencies.transport, entry);
    await this.runTaskIfUnchanged(entry, async () => {
      await this.dependencies.onSynced?.(entry.sighting.id, sighting);
      await this.store.removeEntry(entry);
    });
  }

  private recordFailure(entry: StoredEntry, error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    const failureCount = entry.failureCount + 1;
    const hasFailed = classifyError(error) === 'permanent' || failureCount >= MAX_FAILURE_COUNT;
    // The server removes an upload that no sighting uses, so `unknown_photo` needs a new upload.
    const localPhoto =
      entry.localPhoto && errorCode === 'unknown_photo'
        ? { ...entry.localPhoto, uploadedId: null }
        : entry.localPhoto;
    const status = hasFailed ? 'failed' : 'queued';
    return this.runTaskIfUnchanged(entry, async () => {
      await this.store.saveEntry({ ...entry, localPhoto, status, failureCount, errorCode });
      if (!hasFailed) this.delayEntry(entry.sighting.id, getBackoffMs(failureCount));
    });
  }

  private moveEntryToEnd(entry: StoredEntry): Promise<void> {
    return this.runTaskIfUnchanged(entry, () =>
      this.store.saveEntry({ ...entry, sequence: this.store.getNextSequence() }),
    );
  }

  /** Skips `task` if the entry was edited, deleted or wiped while its request was in flight. */
  private runTaskIfUnchanged(entry: StoredEntry, task: () => Promise<void>): Promise<void> {
    return this.store.runExclusive(async () => {
      if (this.store.getEntry(entry.sighting.id)?.revision === entry.revision) await task();
    });
  }
}
