import type { FriendPreferences } from '@kievit/domain/people';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { SwitchRow, type ListRowProps } from '@/components/ui';
import { updateFriendPreferences } from '@/services/api/friends';
import { FEED_KEY, FRIEND_RANKING_KEY } from '@/services/query-keys';
import { buildProfileQuery } from './profile-queries';

interface PreferenceSwitchProps extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'iconFill'> {
  friendId: string;
  preference: keyof FriendPreferences;
  savedValue: boolean;
}

/** Shows the new value while the request is pending, and `savedValue` again when it fails. */
export function PreferenceSwitch({ friendId, preference, savedValue, ...rowProps }: PreferenceSwitchProps) {
  const queryClient = useQueryClient();
  const {
    mutate,
    isPending,
    variables: pendingValue,
  } = useMutation({
    mutationFn: (value: boolean) => updateFriendPreferences(friendId, { [preference]: value }),
    // Mutations in one scope run in order, so the last of several quick taps wins.
    scope: { id: 'friend-preferences' },
    onSuccess: (preferences) => {
      queryClient.setQueryData(
        buildProfileQuery(friendId).queryKey,
        (profile) => profile && { ...profile, preferences },
      );
      void queryClient.invalidateQueries({ queryKey: FEED_KEY });
      void queryClient.invalidateQueries({ queryKey: FRIEND_RANKING_KEY });
    },
  });
  return <SwitchRow value={isPending ? pendingValue : savedValue} onChange={mutate} {...rowProps} />;
}
