import type { RelatedPerson } from '@kievit/domain/people';
import type { TFunction } from 'i18next';

/** For example "4 mutual friends: Daan Smit, Joris Bakker, Lotte Visser, …". */
export function formatMutualFriends(
  { mutualFriendCount, mutualFriends }: RelatedPerson,
  t: TFunction<'people'>,
): string {
  if (mutualFriendCount === 0) return t('mutual.none');
  const names = mutualFriends.map(({ displayName }) => displayName);
  if (mutualFriendCount > names.length) names.push('…');
  return `${t('mutual.count', { count: mutualFriendCount })}: ${names.join(', ')}`;
}
