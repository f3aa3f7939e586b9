import type { LatLng } from '@kievit/domain';
import { nearestPlace } from '@kievit/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { LocationPickerSheet } from '@/components/map/LocationPickerSheet';
import { Banner, Labelled, ListRow, RowsCard } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { formatCoordinates } from '@/lib/format-coordinates';
import { PrivacyZoneCard } from './PrivacyZoneCard';

export function HomeField({
  value,
  onChange,
}: {
  value: LatLng | null;
  onChange: (home: LatLng | null) => void;
}) {
  const { t } = useTranslation('me');
  const { notifyRareNearby } = useMe();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatHome(home: LatLng): string {
    const place = nearestPlace(home);
    return place ? t('home.near', { place: place.name }) : formatCoordinates(home, 3);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Labelled label={t('home.label')} aside={t('home.optional')}>
      <RowsCard>
        <ListRow
          icon="home"
          label={value ? formatHome(value) : t('home.choose')}
          detail={value ? t('home.change') : undefined}
          onPress={openPicker}
        />
        {value && (
          <ListRow
            icon="trash"
            destructive
            label={t('home.remove')}
            end={null}
            onPress={() => onChange(null)}
          />
        )}
      </RowsCard>
      {!value && notifyRareNearby && <Banner icon="bellOff" text={t('home.alertsWarning')} />}
      <PrivacyZoneCard />
      <LocationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('home.pickerTitle')}
        initialPosition={value}
        onPick={({ lat, lng }) => onChange({ lat, lng })}
      />
    </Labelled>
  );
}
