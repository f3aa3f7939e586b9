import type { User, UserChanges } from '@kievit/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchMe, updateMe } from '@/services/api/me';
import { useSession } from '@/stores/session';

/** The signed-in user. It is part of the session, so it is there offline and never loading. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useMe is for signed-in screens');
  return user;
}

/** Picks up what was changed on another phone. */
export function useKeepMeFresh(): void {
  useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const before = useSession.getState().user;
      const user = await fetchMe();
      // A change made while this was under way is the newer one.
      if (useSession.getState().user === before && JSON.stringify(user) !== JSON.stringify(before))
        useSession.setState({ user });
      return user;
    },
  });
}

export function useUpdateMe({ showsOwnError = false } = {}) {
  return useMutation({
    mutationFn: (changes: UserChanges) => updateMe(changes),
    onSuccess: (user) => {
      useSession.setState({ user });
    },
    scope: { id: 'me' },
    meta: { showsOwnError },
  });
}
