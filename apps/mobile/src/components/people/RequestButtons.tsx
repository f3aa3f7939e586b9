import type { Person } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui';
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

export function SendRequestButton({ person, isCompact }: { person: Person; isCompact: boolean }) {
  const { t } = useTranslation('people');
  const name = person.displayName;
  const isNarrowScreen = useIsCompact();
  const sendMutation = useRelationshipMutation(async () => {
    const { status } = await sendFriendRequest(person.id);
    return t(status === 'accepted' ? 'toasts.accepted' : 'toasts.sent', { name });
  });
  if (isCompact && isNarrowScreen) {
    return (
      <IconButton
        icon="addPerson"
        look="sky"
        size={TOUCH_TARGET}
        label={t('actions.addLabel', { name })}
        disabled={sendMutation.isPending}
        onPress={sendMutation.mutate}
      />
    );
  }

  return (
    <Button
      small
      icon={isCompact ? undefined : 'addPerson'}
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
  const isNarrowScreen = useIsCompact();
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

  if (isCompact && isNarrowScreen) {
    return (
      <IconButton
        icon="undo"
        look="soft"
        size={TOUCH_TARGET}
        label={t('actions.requestedLabel', { name })}
        disabled={cancelMutation.isPending}
        onPress={confirmCancel}
      />
    );
  }

  return (
    <Button
      small
      look="outline"
      icon={isCompact ? undefined : 'clock'}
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
