import { LIMITS } from '@kievit/domain';
import type { Cup } from '@kievit/domain/cups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { inviteToCup } from '@/services/api/cups';
import { InviteeSheet } from '../InviteeSheet';
import { useCupMutation } from '../useCupMutation';
import { useSelectedFriends } from '../useSelectedFriends';

export function InviteFriendsButton({ cup }: { cup: Cup }) {
  const { t } = useTranslation('cups');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { selectedFriendIds, refetchFriends } = useSelectedFriends(selectedIds);
  const memberIds = [...cup.leaderboard.map(({ userId }) => userId), ...cup.invitees.map(({ id }) => id)];

  const inviteMutation = useCupMutation(async (inviteeIds: string[]) => {
    await inviteToCup(cup.id, inviteeIds);
    setIsSheetOpen(false);
    setSelectedIds([]);
    return t('invite.sent', { count: inviteeIds.length });
  });

  return (
    <>
      <Button icon="addPerson" label={t('invite.title')} onPress={() => setIsSheetOpen(true)} />
      <InviteeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        excludedIds={memberIds}
        selectedIds={selectedFriendIds}
        maxSelectedCount={LIMITS.cupMembers - memberIds.length}
        onChange={setSelectedIds}
        confirmButton={
          <Button
            label={t('invite.send', { count: selectedFriendIds.length })}
            busy={inviteMutation.isPending}
            disabled={selectedFriendIds.length === 0}
            onPress={() => inviteMutation.mutate(selectedFriendIds, { onError: refetchFriends })}
          />
        }
      />
    </>
  );
}
