import { RADAR_RADII_KM, type LatLng } from '@kievit/domain';
import { nearestPlace } from '@kievit/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocationPickerSheet } from '@/components/map/LocationPickerSheet';
import { Card, Chip, ListRow, Row, SwitchRow, Text } from '@/components/ui';
import { getHome } from '@/lib/user';
import { radius } from '@/theme';
import type { NotificationSettings } from './useNotificationSettings';

/** Switching this on without a home opens the map first, and saves both together. */
export function RareNearbySetting({ settings, saveSettings }: NotificationSettings) {
  const { t } = useTranslation('alerts', { keyPrefix: 'rareNearby' });
  const [isPickingHome, setIsPickingHome] = useState(false);
  const { radarRadiusKm, notifyRareNearby } = settings;
  const home = getHome(settings);

  function handleSwitchChange(isOn: boolean) {
    if (isOn && !home) setIsPickingHome(true);
    else saveSettings({ notifyRareNearby: isOn });
  }

  function handleHomePick({ lat, lng }: LatLng) {
    setIsPickingHome(false);
    saveSettings({ homeLat: lat, homeLng: lng, notifyRareNearby: true });
  }

  return (
    <>
      <SwitchRow
        icon="radar"
        iconFill="blush"
        label={t('label')}
        detail={t('detail', { radiusKm: radarRadiusKm })}
        value={notifyRareNearby}
        onChange={handleSwitchChange}
      />
      {notifyRareNearby && home && (
        <Card fill="page" style={styles.area}>
          <ListRow
            icon="home"
            iconFill="card"
            label={t('home')}
            aria-label={t('changeHome')}
            detail={nearestPlace(home)?.name}
            onPress={() => setIsPickingHome(true)}
          />
          <Text type="caption" color="quiet">
            {t('radius')}
          </Text>
          <Row wrap gap={6} role="radiogroup" aria-label={t('radius')}>
            {RADAR_RADII_KM.map((radiusKm) => (
              <Chip
                key={radiusKm}
                role="radio"
                label={String(radiusKm)}
                aria-label={t('radiusOption', { radiusKm })}
                style={styles.radiusOption}
                selected={radiusKm === radarRadiusKm}
                onPress={() => saveSettings({ radarRadiusKm: radiusKm })}
              />
            ))}
          </Row>
        </Card>
      )}
      <LocationPickerSheet
        isOpen={isPickingHome}
        onClose={() => setIsPickingHome(false)}
        title={t('pickHome')}
        initialPosition={home}
        onPick={handleHomePick}
      />
    </>
  );
}

const styles = StyleSheet.create({
  radiusOption: { flexGrow: 1 },
  area: { gap: 4, marginBottom: 12, padding: 12, paddingTop: 2, borderRadius: radius.dialogButton },
});
