import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ApiError, type Outbox } from '@/services/outbox/core';
import { buildFields, FakeDevice, PHOTO } from '../support/outbox-fakes';

let device: FakeDevice;
let outbox: Outbox;

beforeEach(async () => {
  vi.useFakeTimers();
  device = new FakeDevice();
  device.setOnline(false);
  outbox = await device.openOutbox();
});
afterEach(() => vi.useRealTimers());

async function restartOutboxOnline(accountId?: string): Promise<void> {
  outbox.closeQueue();
  device.setOnline(true);
  outbox = await device.openOutbox(accountId);
  await vi.runAllTimersAsync();
}

describe('entries', () => {
  it('stores each sighting under its own key', async () => {
    await outbox.createSighting(buildFields('a'));
    await outbox.updateSighting(await outbox.createSighting(buildFields('b')), { count: 2 });
    expect([...device.storedValues.keys()]).toEqual(['kievit/outbox/anna/a', 'kievit/outbox/anna/b']);
  });

  it('sends in the order of saving after a restart', async () => {
    await Promise.all(['c', 'a', 'b'].map((id) => outbox.createSighting(buildFields(id))));
    await restartOutboxOnline();
    expect(device.server.requests).toEqual(['POST c', 'POST a', 'POST b']);
  });

  it('sends an entry stored in format version 1', async () => {
    device.photoPaths.add('anna/a-2.jpg');
    device.storedValues.set(
      'kievit/outbox/anna/a',
      `{"version":1,"operation":"create","sequence":1,"revision":2,"changes":{"count":3,"photoId":null},
        "sighting":{"id":"a","speciesId":"ardea-cinerea","observedAt":"2026-05-03T06:12:00.000Z","lat":52.09,
          "lng":5.12,"placeName":null,"count":3,"note":"","visibility":"private","photo":null,"source":"app",
          "createdAt":"2026-05-03T06:12:30.000Z"},
        "localPhoto":{"path":"anna/a-2.jpg","width":800,"height":600,"uploadedId":null},
        "status":"queued","failureCount":1,"errorCode":"server_error"}`,
    );
    await restartOutboxOnline();
    expect(device.server.sightings.get('a')).toMatchObject({
      count: 3,
      photoId: 'file:///documents/anna/a-2.jpg',
    });
  });

  it.each(['{"version":2}', '{"version":'])(
    'keeps the unreadable entry %s and sends the others',
    async (json) => {
      device.storedValues.set('kievit/outbox/anna/a', json);
      await outbox.createSighting(buildFields('b'));
      await restartOutboxOnline();
      expect(device.server.requests).toEqual(['POST b']);
      expect([...device.storedValues.values()]).toEqual([json]);
    },
  );

  it('rejects a create that cannot be stored, and leaves no entry or photo', async () => {
    device.isStorageFull = true;
    await expect(outbox.createSighting(buildFields(), { photo: PHOTO })).rejects.toThrow('Storage is full');
    expect([...outbox.getEntries(), ...device.photoPaths]).toEqual([]);
  });

  it('keeps the previous revision and its photo when an edit cannot be stored', async () => {
    const sighting = await outbox.createSighting(buildFields('a'), { photo: PHOTO });
    device.isStorageFull = true;
    await expect(outbox.updateSighting(sighting, { count: 2 }, PHOTO)).rejects.toThrow('Storage is full');
    expect(outbox.getEntries()).toMatchObject([{ sighting: { count: 1 }, changes: {} }]);
    expect([...device.photoPaths]).toEqual(['anna/a-1.jpg']);
  });
});

describe('photos', () => {
  it('uploads a photo after an app update has moved the documents directory', async () => {
    await outbox.createSighting(buildFields('a'), { photo: PHOTO });
    device.documentsDirectory = 'file:///moved';
    await restartOutboxOnline();
    expect(device.server.requests).toEqual(['UPLOAD file:///moved/anna/a-1.jpg', 'POST a']);
  });

  it('stores no absolute URI', async () => {
    await outbox.updateSighting(await outbox.createSighting(buildFields(), { photo: PHOTO }), { count: 2 });
    expect([...device.storedValues.values()].join()).not.toContain('file://');
  });

  it('removes the file of a replaced photo', async () => {
    await outbox.updateSighting(await outbox.createSighting(buildFields('a'), { photo: PHOTO }), {}, PHOTO);
    expect([...device.photoPaths]).toEqual(['anna/a-2.jpg']);
  });

  it('removes the file and the entry after the sync', async () => {
    await outbox.createSighting(buildFields(), { photo: PHOTO });
    await restartOutboxOnline();
    expect([...device.storedValues.keys(), ...device.photoPaths]).toEqual([]);
  });

  it('fails an entry whose file is missing instead of sending it without its photo', async () => {
    await outbox.createSighting(buildFields(), { photo: PHOTO });
    device.photoPaths.clear();
    await restartOutboxOnline();
    expect(outbox.getEntries()).toMatchObject([{ status: 'failed', errorCode: 'photo_missing' }]);
  });
});

describe('accounts', () => {
  it("neither lists nor sends another account's entries", async () => {
    await outbox.createSighting(buildFields(), { photo: PHOTO });
    await restartOutboxOnline('bram');
    expect([...outbox.getEntries(), ...device.server.requests]).toEqual([]);
  });

  it('keeps the queue after a 401, and sends it at the next sign-in', async () => {
    device.server.rejectRequests(new ApiError('signed_out', 'Token is invalid', 401));
    device.setOnline(true);
    await outbox.createSighting(buildFields('a'));
    await vi.advanceTimersByTimeAsync(0);
    device.server.beforeCommit = undefined;
    await restartOutboxOnline();
    expect(device.server.requests).toEqual(['POST a', 'POST a']);
    expect(device.server.sightings.has('a')).toBe(true);
  });

  it("wipes only its own account's entries and photos", async () => {
    await outbox.createSighting(buildFields('a'), { photo: PHOTO });
    await (await device.openOutbox('bram')).createSighting(buildFields('b'), { photo: PHOTO });
    await outbox.wipeQueue();
    expect([...device.storedValues.keys(), ...device.photoPaths]).toEqual([
      'kievit/outbox/bram/b',
      'bram/b-1.jpg',
    ]);
  });
});
