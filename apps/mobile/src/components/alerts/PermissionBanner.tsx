import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/ui';
import { requestNotificationPermission, useNotificationPermission } from '@/hooks/useNotificationPermission';
import { parts } from '@/platform/parts';

/** Warns while the system does not let Kievit show notifications. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['alerts', 'common']);
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'requestable'
      ? { label: t('permission.allow'), onPress: requestNotificationPermission }
      : { label: t('common:openSettings'), onPress: () => parts().notifier.openSettings() };
  return <Banner icon="bellOff" text={t(`permission.${permission}`)} action={action} style={style} />;
}
