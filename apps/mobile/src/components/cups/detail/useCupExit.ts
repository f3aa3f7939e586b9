import type { Cup } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useMe';
import { deleteCup, leaveCup } from '@/services/api/cups';
import { ask } from '@/stores/overlays';
import { useCupMutation } from '../useCupMutation';

/** Leaving and deleting `cup`, each after a confirmation. `onExit` runs once the request has succeeded. */
export function useCupExit(cup: Cup, onExit: () => void) {
  const { t } = useTranslation('cups');
  const isOwner = useMe().id === cup.ownerId;
  const leaveMutation = useCupMutation(async () => {
    await leaveCup(cup.id);
    onExit();
    return t('options.left');
  });
  const deleteMutation = useCupMutation(async () => {
    await deleteCup(cup.id);
    onExit();
    return t('options.deleted');
  });

  async function confirmLeave() {
    const isConfirmed = await ask({
      title: t('options.leaveTitle'),
      text: t(isOwner ? 'options.leaveOwnerText' : 'options.leaveText'),
      confirm: t('options.leave'),
      icon: 'signOut',
      destructive: true,
    });
    if (isConfirmed) leaveMutation.mutate();
  }

  async function confirmDelete() {
    const isConfirmed = await ask({
      title: t('options.deleteTitle'),
      text: t('options.deleteText'),
      confirm: t('options.delete'),
      icon: 'trash',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return { confirmLeave, confirmDelete, isExiting: leaveMutation.isPending || deleteMutation.isPending };
}
