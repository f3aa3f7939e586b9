import type { CupSummary } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { ResponseButtons } from '@/components/people/ResponseButtons';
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
    <ResponseButtons
      isSmall={isSmall}
      accept={{
        label: t('invitation.join'),
        accessibilityLabel: t('invitation.joinLabel', { name }),
        mutation: joinMutation,
      }}
      decline={{
        label: t('invitation.decline'),
        accessibilityLabel: t('invitation.declineLabel', { name }),
        mutation: declineMutation,
      }}
    />
  );
}
