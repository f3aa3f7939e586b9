export function FindFriendsPrompt() {
  return null;
}
