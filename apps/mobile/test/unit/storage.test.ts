import { beforeEach, expect, it, vi } from 'vitest';
import { cacheKey, storeEssential } from '@/services/storage';

const storedValues = vi.hoisted(() => new Map<string, string>());

// This fake has room for one key.
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: () => Promise.resolve([...storedValues.keys()]),
    removeItem: (key: string) => Promise.resolve(storedValues.delete(key)),
    setItem: (key: string, value: string) =>
      storedValues.size > 0
        ? Promise.reject(new Error('Storage is full'))
        : Promise.resolve(storedValues.set(key, value)),
  },
}));

beforeEach(() => storedValues.clear());

it('drops the caches to make room for an outbox entry', async () => {
  storedValues.set(cacheKey('anna'), '{}');
  await storeEssential('kievit/outbox/anna/a', {});
  expect([...storedValues.keys()]).toEqual(['kievit/outbox/anna/a']);
});

it('rejects instead of dropping another outbox entry', async () => {
  await storeEssential('kievit/outbox/anna/a', {});
  await expect(storeEssential('kievit/outbox/anna/b', {})).rejects.toThrow('Storage is full');
  expect([...storedValues.keys()]).toEqual(['kievit/outbox/anna/a']);
});
