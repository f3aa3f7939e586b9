import { appPaths } from '@kievit/domain';
import { router, useFocusEffect } from 'expo-router';
import { takePendingInvite } from '@/services/pending-invite';

function openPendingInvite(): void {
  void takePendingInvite().then((inviterId) => {
    if (inviterId) router.push(`${appPaths.person(inviterId)}?source=invite`);
  });
}

/** Opens the inviter's profile when the signed-in layout gains focus: after sign-in, or after `InviteLinkScreen`. */
export function PendingInvite() {
  useFocusEffect(openPendingInvite);
  return null;
}
