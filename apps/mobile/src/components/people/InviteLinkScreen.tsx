import { idSchema } from '@kievit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loader, Screen } from '@/components/ui';
import { savePendingInvite } from '@/services/pending-invite';
import { getRootRoute, useSession } from '@/stores/session';

function closeInviteLinkScreen(): void {
  if (router.canGoBack()) {
    router.back();
    return;
  }
  // Cold start: the link is the only route on the stack.
  const rootRoute = getRootRoute(useSession.getState());
  router.replace(rootRoute === '(signed-in)' ? '/' : `/${rootRoute}`);
}

/**
 * The target of an invite link, accessible with or without a session. It stores the inviter's id and closes.
 * `PendingInvite` then opens the profile, immediately or after sign-up.
 */
export function InviteLinkScreen() {
  const { t } = useTranslation(['people', 'common']);
  const inviterId = idSchema.safeParse(useLocalSearchParams().id).data;

  useEffect(() => {
    if (inviterId) void savePendingInvite(inviterId).finally(closeInviteLinkScreen);
  }, [inviterId]);

  return (
    <Screen>
      {inviterId ? (
        <Loader />
      ) : (
        <EmptyState icon="qr" title={t('invite.invalidTitle')} text={t('invite.invalidText')}>
          <Button label={t('common:close')} onPress={closeInviteLinkScreen} />
        </EmptyState>
      )}
    </Screen>
  );
}
