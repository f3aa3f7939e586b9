import { parts } from '@/platform/parts';
import { useSession } from '@/stores/session';
import { updateMe } from '../api/me';

/** Stores the gateway's token on the account. Resolves with whether this phone can receive pushes. */
export async function registerPushToken(): Promise<boolean> {
  const pushToken = await parts().pushGateway?.register();
  if (!pushToken) return false;
  if (pushToken !== useSession.getState().user?.pushToken) {
    await updateMe({ pushToken });
    // Only the token is merged: the response may predate a setting that was changed meanwhile.
    useSession.setState(({ user }) => ({ user: user && { ...user, pushToken } }));
  }
  return true;
}
