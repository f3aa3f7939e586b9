import { useFriends } from '@/hooks/useFriends';

/**
 * Resolves `selectedIds` against the current friends. Call `refetchFriends` after a failed invitation, so that
 * someone who has ended the friendship drops out of the selection.
 */
export function useSelectedFriends(selectedIds: string[]) {
  const { data: friends = [], refetch } = useFriends();
  const selectedFriends = friends.filter(({ id }) => selectedIds.includes(id));
  return {
    selectedFriends,
    selectedFriendIds: selectedFriends.map(({ id }) => id),
    refetchFriends: () => void refetch(),
  };
}
