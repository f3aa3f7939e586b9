export function PendingInvite() {
  return null;
}
