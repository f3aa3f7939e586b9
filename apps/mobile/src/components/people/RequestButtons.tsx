import type { Person } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  sendFriendRequest,
} from '@/services/api/friends';
import { ask } from '@/stores/overlays';
import { useRelationshipMutation } from './useRelationshipMutation';

interface PendingRequestProps {
  person: Person;
  requestId: string;
}

export function SendRequestButton({ person, isCompact }: { person: Person; isCompact: boolean }) {
  const { t } = useTranslation('people');
  const name = person.displayName;
  const sendMutation = useRelationshipMutation(async () => {
    const { status } = await sendFriendRequest(person.id);
    return t(status === 'accepted' ? 'toasts.accepted' : 'toasts.sent', { name });
  });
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

export function CancelRequestButton({ person, requestId }: PendingRequestProps) {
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
    <Button
      small
      look="outline"
      label={t('actions.requested')}
      aria-label={t('actions.requestedLabel', { name })}
      busy={cancelMutation.isPending}
      onPress={confirmCancel}
    />
  );
}

export function RespondButtons({ person, requestId }: PendingRequestProps) {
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
    <Row wrap>
      <Button
        small
        look="outline"
        label={t('actions.decline')}
        aria-label={t('actions.declineLabel', { name })}
        busy={declineMutation.isPending}
        disabled={acceptMutation.isPending}
        onPress={declineMutation.mutate}
        style={styles.button}
      />
      <Button
        small
        icon="check"
        label={t('actions.accept')}
        aria-label={t('actions.acceptLabel', { name })}
        busy={acceptMutation.isPending}
        disabled={declineMutation.isPending}
        onPress={acceptMutation.mutate}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
