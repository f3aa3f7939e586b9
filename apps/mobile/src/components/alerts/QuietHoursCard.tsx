import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, DateTimeField, ErrorLine, Row, RowsCard, SwitchRow, Text } from '@/components/ui';
import type { NotificationSettings } from './useNotificationSettings';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursCard({ settings: { quietStart, quietEnd }, saveSettings }: NotificationSettings) {
  const { t } = useTranslation('alerts', { keyPrefix: 'quietHours' });
  const isEnabled = quietStart !== null && quietEnd !== null;
  return (
    <RowsCard>
      <SwitchRow
        icon="moon"
        iconFill="mist"
        label={t('label')}
        detail={t('detail')}
        value={isEnabled}
        onChange={(isOn) => saveSettings(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {isEnabled && (
        <Column gap={10} style={styles.times}>
          <Row gap={10}>
            <Column grow>
              <DateTimeField
                mode="time"
                isInvalid={quietStart === quietEnd}
                label={t('start')}
                value={quietStart}
                onChange={(time) => saveSettings({ quietStart: time, quietEnd })}
              />
            </Column>
            <Column grow>
              <DateTimeField
                mode="time"
                isInvalid={quietStart === quietEnd}
                label={t('end')}
                value={quietEnd}
                onChange={(time) => saveSettings({ quietStart, quietEnd: time })}
              />
            </Column>
          </Row>
          {quietStart === quietEnd && <ErrorLine>{t('sameTime')}</ErrorLine>}
          <Text type="secondary" color="quiet" style={styles.hint}>
            {t('hint')}
          </Text>
        </Column>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ times: { paddingVertical: 12 }, hint: { paddingHorizontal: 6 } });
