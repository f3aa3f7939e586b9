import type { CupSummary } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { joinCup, leaveCup } from '@/services/api/cups';
import { useCupMutation } from './useCupMutation';

interface InvitationButtonsProps {
  cup: CupSummary;
  isSmall?: boolean;
  onDeclined?: () => void;
}

export function InvitationButtons({
  cup: { id, name },
  isSmall = false,
  onDeclined,
}: InvitationButtonsProps) {
  const { t } = useTranslation('cups');
  const joinMutation = useCupMutation(async () => {
    await joinCup(id);
    return t('invitation.joined');
  });
  const declineMutation = useCupMutation(async () => {
    await leaveCup(id);
    onDeclined?.();
    return t('invitation.declined');
  });
  return (
    <Row>
      <Button
        small={isSmall}
        look="outline"
        label={t('invitation.decline')}
        aria-label={t('invitation.declineLabel', { name })}
        busy={declineMutation.isPending}
        disabled={joinMutation.isPending}
        onPress={() => declineMutation.mutate()}
        style={styles.button}
      />
      <Button
        small={isSmall}
        label={t('invitation.join')}
        aria-label={t('invitation.joinLabel', { name })}
        busy={joinMutation.isPending}
        disabled={declineMutation.isPending}
        onPress={() => joinMutation.mutate()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
