import { Mutex } from 'async-mutex';
import type { OutboxDependencies } from './dependencies.ts';
import { storedEntrySchema, type OutboxEntry, type PhotoInput, type StoredEntry } from './entry.ts';

type StoreDependencies = Pick<OutboxDependencies, 'accountId' | 'storage' | 'photoFiles'>;

/** One account's entries and photo files. Memory changes only after the storage write has succeeded. */
export class EntryStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private readonly keyPrefix: string;
  private entriesById = new Map<string, OutboxEntry>();
  private sortedEntries: readonly OutboxEntry[] = [];

  constructor(private readonly dependencies: StoreDependencies) {
    this.keyPrefix = `kievit/outbox/${dependencies.accountId}/`;
  }

  /** In sending order. The array keeps its identity until an entry changes. */
  getEntries(): readonly OutboxEntry[] {
    return this.sortedEntries;
  }

  getEntry(id: string): OutboxEntry | undefined {
    return this.entriesById.get(id);
  }

  getNextSequence(): number {
    return (this.sortedEntries.at(-1)?.sequence ?? 0) + 1;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Serialises read-modify-write cycles. Call every method below inside `task`. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task);
  }

  /** An entry that is corrupt or has an unknown version is skipped, and stays in storage. */
  async loadEntries(): Promise<void> {
    const { storage, accountId } = this.dependencies;
    const keys = await storage.listKeys(this.keyPrefix);
    const results = await Promise.allSettled(
      keys.map(async (key) => this.resolvePhotoUri(storedEntrySchema.parse(await storage.readValue(key)))),
    );
    const entries = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    this.entriesById = new Map(entries.map((entry) => [entry.sighting.id, entry]));
    this.publishEntries();
    // A kill between a file operation and its storage write leaves a photo without an entry.
    if (keys.length === 0) await this.discardPhotoFile(accountId);
  }

  /** Stores `entry`, with a copy of `newPhoto` as its `localPhoto` if one is passed. */
  async saveEntry(entry: StoredEntry, newPhoto?: PhotoInput | null): Promise<void> {
    if (!newPhoto) return this.writeEntry(entry);
    const { uri, width, height } = newPhoto;
    const path = `${this.dependencies.accountId}/${entry.sighting.id}-${entry.revision}.jpg`;
    try {
      // `keep` does not overwrite an orphaned file at the same path.
      await this.discardPhotoFile(path);
      await this.dependencies.photoFiles.keep(uri, path);
      await this.writeEntry({ ...entry, localPhoto: { path, width, height, uploadedId: null } });
    } catch (error) {
      await this.discardPhotoFile(path);
      throw error;
    }
  }

  async removeEntry({ sighting, localPhoto }: StoredEntry): Promise<void> {
    await this.dependencies.storage.removeValue(this.keyPrefix + sighting.id);
    this.entriesById.delete(sighting.id);
    this.publishEntries();
    if (localPhoto) await this.discardPhotoFile(localPhoto.path);
  }

  async removeAllEntries(): Promise<void> {
    const { storage, photoFiles, accountId } = this.dependencies;
    const keys = await storage.listKeys(this.keyPrefix);
    await Promise.all(keys.map((key) => storage.removeValue(key)));
    await photoFiles.remove(accountId);
    this.entriesById.clear();
    this.publishEntries();
  }

  private async writeEntry(entry: StoredEntry): Promise<void> {
    const { id } = entry.sighting;
    const previousPath = this.getEntry(id)?.localPhoto?.path;
    // Parsing strips `localPhotoUri`, and guarantees that the next launch can read what is written.
    const storedEntry = storedEntrySchema.parse(entry);
    const resolvedEntry = await this.resolvePhotoUri(storedEntry);
    await this.dependencies.storage.writeValue(this.keyPrefix + id, storedEntry);
    this.entriesById.set(id, resolvedEntry);
    this.publishEntries();
    if (previousPath && previousPath !== entry.localPhoto?.path) await this.discardPhotoFile(previousPath);
  }

  private async resolvePhotoUri(entry: StoredEntry): Promise<OutboxEntry> {
    const { localPhoto } = entry;
    return {
      ...entry,
      localPhotoUri: localPhoto && (await this.dependencies.photoFiles.uriOf(localPhoto.path)),
    };
  }

  private async discardPhotoFile(path: string): Promise<void> {
    try {
      await this.dependencies.photoFiles.remove(path);
    } catch {
      // An orphaned file must not fail the write. `loadEntries` removes it once the queue is empty.
    }
  }

  private publishEntries(): void {
    this.sortedEntries = [...this.entriesById.values()].sort((a, b) => a.sequence - b.sequence);
    for (const listener of this.listeners) listener();
  }
}
