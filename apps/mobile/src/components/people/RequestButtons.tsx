import type { Person } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, type ButtonProps, type IconButtonProps } from '@/components/ui';
import { useIsCompact } from '@/hooks/useIsCompact';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from '@/services/api/friends';
import { ask } from '@/stores/overlays';
import { TOUCH_TARGET } from '@/theme';
import { ResponseButtons } from './ResponseButtons';
import { useRelationshipMutation } from './useRelationshipMutation';

interface PendingRequestProps {
  person: Person;
  requestId: string;
}

interface RequestButtonProps extends Pick<ButtonProps, 'icon' | 'look' | 'label' | 'busy' | 'onPress'> {
  'aria-label': string;
  /** In a list row, the button shows only its label. */
  isCompact: boolean;
  /** Replaces that label on a narrow screen. */
  iconOnly: Pick<IconButtonProps, 'icon' | 'look'>;
}

function RequestButton({ isCompact, iconOnly, icon, ...buttonProps }: RequestButtonProps) {
  const isNarrowScreen = useIsCompact();
  if (isCompact && isNarrowScreen) {
    return (
      <IconButton
        {...iconOnly}
        size={TOUCH_TARGET}
        label={buttonProps['aria-label']}
        disabled={buttonProps.busy}
        onPress={buttonProps.onPress}
      />
    );
  }
  return <Button small icon={isCompact ? undefined : icon} {...buttonProps} />;
}

export function SendRequestButton({ person, isCompact }: { person: Person; isCompact: boolean }) {
  const { t } = useTranslation('people');
  const name = person.displayName;
  const sendMutation = useRelationshipMutation(async () => {
    const { status } = await sendFriendRequest(person.id);
    return t(status === 'accepted' ? 'toasts.accepted' : 'toasts.sent', { name });
  });

  return (
    <RequestButton
      isCompact={isCompact}
      iconOnly={{ icon: 'addPerson', look: 'sky' }}
      icon="addPerson"
      label={t(isCompact ? 'actions.add' : 'actions.addFriend')}
      aria-label={t('actions.addLabel', { name })}
      busy={sendMutation.isPending}
      onPress={sendMutation.mutate}
    />
  );
}

export function CancelRequestButton({
  person,
  requestId,
  isCompact,
}: PendingRequestProps & { isCompact: boolean }) {
  const { t } = useTranslation('people');
  const name = person.displayName;
  const cancelMutation = useRelationshipMutation(async () => {
    await cancelFriendRequest(requestId);
    return t('toasts.cancelled');
  });

  // This button replaces the send button in the same position, so a double tap must not cancel the new request.
  async function confirmCancel() {
    const isConfirmed = await ask({
      title: t('cancelDialog.title'),
      text: t('cancelDialog.text', { name }),
      confirm: t('cancelDialog.confirm'),
      cancel: t('cancelDialog.keep'),
      icon: 'undo',
    });
    if (isConfirmed) cancelMutation.mutate();
  }

  return (
    <RequestButton
      isCompact={isCompact}
      iconOnly={{ icon: 'undo', look: 'soft' }}
      icon="clock"
      look="outline"
      label={t(isCompact ? 'actions.requested' : 'actions.requestSent')}
      aria-label={t('actions.requestedLabel', { name })}
      busy={cancelMutation.isPending}
      onPress={confirmCancel}
    />
  );
}

export function IncomingRequestButtons({ person, requestId }: PendingRequestProps) {
  const { t } = useTranslation('people');
  const name = person.displayName;
  const acceptMutation = useRelationshipMutation(async () => {
    await acceptFriendRequest(requestId);
    return t('toasts.accepted', { name });
  });
  const declineMutation = useRelationshipMutation(async () => {
    await declineFriendRequest(requestId);
    return t('toasts.declined');
  });
  return (
    <ResponseButtons
      isSmall
      accept={{
        label: t('actions.accept'),
        accessibilityLabel: t('actions.acceptLabel', { name }),
        mutation: acceptMutation,
      }}
      decline={{
        label: t('actions.decline'),
        accessibilityLabel: t('actions.declineLabel', { name }),
        mutation: declineMutation,
      }}
    />
  );
}
