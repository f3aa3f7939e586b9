import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/platform/parts';

const KEY = 'kievit-dev/token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
