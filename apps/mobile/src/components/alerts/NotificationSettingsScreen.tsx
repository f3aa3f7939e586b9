import { useTranslation } from 'react-i18next';
import { RowsCard, Screen, Section, SwitchRow } from '@/components/ui';
import { PermissionBanner } from './PermissionBanner';
import { QuietHoursCard } from './QuietHoursCard';
import { RareNearbySetting } from './RareNearbySetting';
import { useNotificationSettings } from './useNotificationSettings';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('alerts');
  const { settings, saveSettings } = useNotificationSettings();
  return (
    <Screen title={t('title')}>
      <PermissionBanner />
      <Section title={t('topics')}>
        <RowsCard>
          <SwitchRow
            icon="star"
            label={t('wish.label')}
            detail={t('wish.detail')}
            value={settings.notifyWish}
            onChange={(notifyWish) => saveSettings({ notifyWish })}
          />
          <RareNearbySetting settings={settings} saveSettings={saveSettings} />
          <SwitchRow
            icon="friends"
            iconFill="mint"
            label={t('friends.label')}
            detail={t('friends.detail')}
            value={settings.notifyFriends}
            onChange={(notifyFriends) => saveSettings({ notifyFriends })}
          />
        </RowsCard>
      </Section>
      <Section title={t('quietHours.heading')}>
        <QuietHoursCard settings={settings} saveSettings={saveSettings} />
      </Section>
    </Screen>
  );
}
