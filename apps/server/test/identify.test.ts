import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { InferencePool } from '../src/identify/inference-pool.ts';
import { INPUT_SIZE } from '../src/identify/model-shape.ts';
import { WEIGHT_FILES } from '../src/identify/model-weights.ts';
import { extractViews } from '../src/identify/photo-views.ts';
import { MAX_PENDING_REQUESTS, MAX_PENDING_REQUESTS_PER_USER } from '../src/identify/identify.service.ts';
import { formWithFile, jpeg, plainPicture, startTestServer, type ApiClient } from './support/index.ts';

const { api, app, settings } = await startTestServer({ LOG_LEVEL: 'error' });
const account = await api.signUp();
const photo = await jpeg();

const postPhoto = (client: ApiClient, bytes: Uint8Array = photo) =>
  client.refusal('POST', '/identify', formWithFile(bytes));

describe('POST /identify without a model', () => {
  it('returns 401 without a session', async () => {
    expect(await postPhoto(api)).toMatchObject({ status: 401 });
  });

  it('returns 400 without a file', async () => {
    expect(await account.refusal('POST', '/identify')).toMatchObject({ status: 400, code: 'photo_missing' });
  });

  it('returns 400 for a file that is not a picture', async () => {
    expect(await postPhoto(account, Buffer.from('text'))).toMatchObject({
      status: 400,
      code: 'photo_unreadable',
    });
  });

  it('returns 503 when the weights are missing', async () => {
    expect(await postPhoto(account)).toMatchObject({ status: 503, code: 'recognition_unavailable' });
  });

  it('returns 503 when the weights fail their checksum', async () => {
    const modelDirectory = join(settings.CONTENT_DIR, 'model');
    await mkdir(modelDirectory, { recursive: true });
    for (const file of Object.values(WEIGHT_FILES)) await writeFile(join(modelDirectory, file), 'truncated');
    expect(await postPhoto(account)).toMatchObject({ status: 503, code: 'recognition_unavailable' });
  });
});

describe('POST /identify under load', () => {
  /** Sends each account's maximum of photos and blocks their inference. Returns a function that unblocks it. */
  async function fillQueue(accounts: ApiClient[]) {
    let unblockInference: (logits: null) => void;
    const inference = new Promise<null>((resolve) => (unblockInference = resolve));
    const inferLogits = vi.spyOn(app.get(InferencePool), 'inferLogits').mockReturnValue(inference);
    const responses = accounts.flatMap((sender) =>
      Array.from({ length: MAX_PENDING_REQUESTS_PER_USER }, () => postPhoto(sender)),
    );
    const drainQueue = () => {
      unblockInference(null);
      return Promise.all(responses);
    };
    onTestFinished(async () => {
      await drainQueue();
      inferLogits.mockRestore();
    });
    await vi.waitFor(() => expect(inferLogits).toHaveBeenCalledTimes(responses.length), 30_000);
    return drainQueue;
  }

  it('returns 429 to an account that is at its limit', async () => {
    await fillQueue([account]);
    expect(await postPhoto(account)).toMatchObject({ status: 429, code: 'too_often' });
  });

  it('returns 503 while the queue is full', async () => {
    const accountCount = MAX_PENDING_REQUESTS / MAX_PENDING_REQUESTS_PER_USER;
    await fillQueue(await Promise.all(Array.from({ length: accountCount }, () => api.signUp())));
    expect(await postPhoto(account)).toMatchObject({ status: 503, code: 'recognition_busy' });
  });

  it('accepts photos again once the queue has drained', async () => {
    const drainQueue = await fillQueue([account]);
    await drainQueue();
    expect(await postPhoto(account)).toEqual({ status: 200 });
  });

  it('frees the slot of a request that fails', async () => {
    for (let index = 0; index <= MAX_PENDING_REQUESTS_PER_USER; index++) {
      expect(await postPhoto(account, Buffer.from('text'))).toMatchObject({ status: 400 });
    }
  });
});

describe('extractViews', () => {
  it.each([
    ['a 1 × 1 JPEG', plainPicture(1, 1).jpeg()],
    ['a panorama', plainPicture(4000, 3).jpeg()],
    ['a CMYK JPEG', plainPicture().toColourspace('cmyk').jpeg()],
    ['a greyscale PNG', plainPicture().toColourspace('b-w').png()],
    ['a 16-bit PNG with alpha', plainPicture().ensureAlpha(0.5).toColourspace('rgb16').png()],
  ])('returns three RGB inputs for %s', async (_name, picture) => {
    const { full, centre, mirroredCloseUp } = await extractViews(await picture.toBuffer());
    for (const view of [full, centre, mirroredCloseUp]) expect(view.length).toBe(INPUT_SIZE * INPUT_SIZE * 3);
  });
});
