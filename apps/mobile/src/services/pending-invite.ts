import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceKey, readStored, storeEssential } from './storage';

// In storage rather than memory: the OS can kill the app while the user reads the sign-in code in a mail app.
const PENDING_INVITE_KEY = deviceKey('pending-invite');

export const savePendingInvite = (inviterId: string) => storeEssential(PENDING_INVITE_KEY, inviterId);

/** Returns the inviter's user id and removes it from storage, or returns null when no invite is pending. */
export async function takePendingInvite(): Promise<string | null> {
  const inviterId = await readStored<string>(PENDING_INVITE_KEY);
  if (inviterId) await AsyncStorage.removeItem(PENDING_INVITE_KEY);
  return inviterId;
}
