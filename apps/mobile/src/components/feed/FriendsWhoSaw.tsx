export function FriendsWhoSaw(_props: { speciesId: string }) {
  return null;
}
