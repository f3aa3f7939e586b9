import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/services/outbox';
import { signOut } from '@/services/session';
import { ask } from '@/stores/overlays';
import { MenuItem } from './MenuItem';

export function SignOutMenuItem() {
  const { t } = useTranslation('me');
  const unsentCount = useUnsentCount();

  async function handlePress() {
    const hasUnsentSightings = unsentCount > 0;
    const isConfirmed = await ask({
      title: t('signOut.title'),
      text: hasUnsentSightings ? t('signOut.unsent', { count: unsentCount }) : t('signOut.text'),
      confirm: t('menu.signOut'),
      icon: 'signOut',
      destructive: hasUnsentSightings,
    });
    if (isConfirmed) signOut();
  }

  return <MenuItem icon="signOut" label={t('menu.signOut')} onPress={handlePress} />;
}
