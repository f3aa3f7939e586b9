import type { User } from '@kievit/domain';
import { create } from 'zustand';

interface SessionState {
  isRestored: boolean;
  /** Null when signed out. */
  token: string | null;
  /** Outlives the token, for the screens that are still on their way out. */
  user: User | null;
  /** Whether this phone has had the explanation of why the app asks for its location. */
  isLocationExplained: boolean;
}

export const useSession = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  user: null,
  isLocationExplained: false,
}));

/** The id of whoever is signed in. */
export const accountIdOf = ({ token, user }: SessionState) => (token && user ? user.id : null);

/** The route of the root stack that is accessible in this session state. */
export function getRootRoute({ token, user, isLocationExplained }: SessionState) {
  if (!token) return 'sign-in';
  if (!user?.displayName) return 'welcome/name';
  return isLocationExplained ? '(signed-in)' : 'welcome/location';
}
