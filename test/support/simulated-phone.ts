/** Runs the app's outbox under Node, with in-memory storage and a lossy HTTP connection to a real server. */
import type { ErrorBody, NewSighting } from '@kievit/domain';
import { vi } from 'vitest';
import {
  ApiError,
  Outbox,
  systemClock,
  type OutboxDependencies,
} from '../../apps/mobile/src/services/outbox/core/index.ts';
import { formWithFile, type Account } from './api-client.ts';
import { jpeg } from './pictures.ts';

/** Shortens the outbox's backoff from 2–16 seconds to 20–160 ms. */
const TIMER_SPEEDUP = 100;
const SYNC_TIMEOUT_MS = 120_000;

export type NetworkFault = 'dropRequest' | 'dropResponse' | null;

export class SimulatedPhone {
  readonly storedValues = new Map<string, string>();
  readonly queuedPhotos = new Map<string, Buffer>();
  readonly responseStatuses = new Set<number>();
  readonly createRequests = new Map<string, NewSighting>();
  droppedResponseCount = 0;
  private readonly galleryPhotos = new Map<string, Buffer>();
  private appProcess = new AbortController();
  private lastRequest: Promise<unknown> = Promise.resolve();
  outbox: Outbox;

  /** `getNetworkFault` is called once per request. Nothing is sent before `outbox.openQueue`. */
  constructor(
    readonly account: Account,
    private readonly getNetworkFault: () => NetworkFault = () => null,
  ) {
    this.outbox = this.createOutbox();
  }

  /** Each photo of this phone has a different width, which identifies it on the server. */
  async takePhoto() {
    const width = this.galleryPhotos.size + 1;
    const photo = { uri: `gallery/${width}.jpg`, width, height: 8 };
    this.galleryPhotos.set(photo.uri, await jpeg(photo.width, photo.height));
    return photo;
  }

  /** A request in flight still reaches the server, but the killed app stores nothing more. */
  async restartApp(): Promise<void> {
    this.appProcess.abort();
    this.outbox.closeQueue();
    await Promise.allSettled([this.lastRequest]);
    this.appProcess = new AbortController();
    this.outbox = this.createOutbox();
    await this.outbox.openQueue();
  }

  async waitForQueueLength(maxLength: number): Promise<void> {
    await vi.waitUntil(() => this.outbox.getEntries().length <= maxLength, {
      timeout: SYNC_TIMEOUT_MS,
      interval: 2,
    });
  }

  private createOutbox(): Outbox {
    const { signal } = this.appProcess;
    /** Rejects without running `effect` once this app process has been killed. */
    const runIfAlive = async <Result>(effect: () => Result | Promise<Result>) => {
      signal.throwIfAborted();
      return effect();
    };
    const sendRequest = <Body>(...request: Parameters<Account['send']>) =>
      runIfAlive(() => {
        this.lastRequest = this.sendOverNetwork(...request);
        return this.lastRequest as Promise<Body>;
      });
    const { storedValues, queuedPhotos, galleryPhotos } = this;

    const dependencies: OutboxDependencies = {
      accountId: this.account.id,
      storage: {
        listKeys: (prefix) =>
          runIfAlive(() => [...storedValues.keys()].filter((key) => key.startsWith(prefix))),
        readValue: (key) => runIfAlive((): unknown => JSON.parse(storedValues.get(key) ?? 'null')),
        writeValue: (key, value) => runIfAlive(() => void storedValues.set(key, JSON.stringify(value))),
        removeValue: (key) => runIfAlive(() => void storedValues.delete(key)),
      },
      photoFiles: {
        keep: (uri, path) => runIfAlive(() => void queuedPhotos.set(path, readPhoto(galleryPhotos, uri))),
        uriOf: (path) => runIfAlive(() => (queuedPhotos.has(path) ? path : null)),
        remove: (prefix) =>
          runIfAlive(() => {
            for (const path of queuedPhotos.keys()) if (path.startsWith(prefix)) queuedPhotos.delete(path);
          }),
      },
      transport: {
        uploadPhoto: (uri) => sendRequest('POST', '/photos', formWithFile(readPhoto(queuedPhotos, uri))),
        createSighting: (sighting) => {
          this.createRequests.set(sighting.id, sighting);
          return sendRequest('POST', '/sightings', sighting);
        },
        updateSighting: (id, changes) => sendRequest('PATCH', `/sightings/${id}`, changes),
        deleteSighting: (id) => sendRequest('DELETE', `/sightings/${id}`),
      },
      clock: {
        getTime: () => Date.now(),
        startTimer: (callback, delayMs) => systemClock.startTimer(callback, delayMs / TIMER_SPEEDUP),
      },
      connectivity: { isOnline: () => true, subscribe: () => () => undefined },
    };
    return new Outbox(dependencies);
  }

  private async sendOverNetwork(...request: Parameters<Account['send']>): Promise<unknown> {
    const fault = this.getNetworkFault();
    if (fault === 'dropRequest') throwUnreachable();
    const response = await this.account.send(...request).catch(throwUnreachable);
    const body: unknown = await response.json().catch(throwUnreachable);
    this.responseStatuses.add(response.status);
    if (fault === 'dropResponse') {
      this.droppedResponseCount += 1;
      throwUnreachable();
    }
    if (response.ok) return body;
    const { code, message } = body as ErrorBody;
    throw new ApiError(code, message, response.status);
  }
}

function throwUnreachable(): never {
  throw new ApiError('unreachable', 'No response', null);
}

function readPhoto(photos: Map<string, Buffer>, uri: string): Buffer {
  const bytes = photos.get(uri);
  if (!bytes) throw new Error(`Photo ${uri} does not exist`);
  return bytes;
}
