import { foldName, type Person } from '@kievit/domain';
import { useState } from 'react';

const SEARCH_MIN_FRIEND_COUNT = 8;

/** Filters `friends` by name. `hasSearchField` is false for a list that is short enough to read in full. */
export function useFriendSearch(friends: readonly Person[]) {
  const [searchText, setSearchText] = useState('');
  const foldedText = foldName(searchText);
  return {
    searchText,
    setSearchText,
    hasSearchField: friends.length >= SEARCH_MIN_FRIEND_COUNT,
    matchingFriends: friends.filter(({ displayName }) => foldName(displayName).includes(foldedText)),
  };
}
