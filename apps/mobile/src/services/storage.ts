import AsyncStorage from '@react-native-async-storage/async-storage';

// Later releases must still find what is stored under these keys.
export const deviceKey = (name: string) => `kievit/device/${name}`;
export const accountKey = (accountId: string, name: string) => `kievit/account/${accountId}/${name}`;
export const cacheKey = (accountId: string) => `kievit/cache/${accountId}`;

export const keysStartingWith = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const removeStartingWith = async (prefix: string) => {
  await Promise.all((await keysStartingWith(prefix)).map((key) => AsyncStorage.removeItem(key)));
};

export const dropCaches = () => removeStartingWith(cacheKey(''));

export const wipeAccountStorage = (accountId: string) => removeStartingWith(accountKey(accountId, ''));

/** Stores what cannot be fetched again. When the phone's storage is full, the caches give way. */
export async function storeEssential(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    await dropCaches();
    await AsyncStorage.setItem(key, json);
  }
}

export async function readStored<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
}
