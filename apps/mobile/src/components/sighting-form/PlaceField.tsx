import { isInNetherlands } from '@kievit/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocationPickerSheet } from '@/components/map/LocationPickerSheet';
import { Banner, ErrorLine, fieldOutline, Icon, Labelled, Text, Touchable } from '@/components/ui';
import { formatCoordinates } from '@/lib/format-coordinates';
import type { NamedLocation } from '@/lib/sighting-draft';
import { space } from '@/theme';

interface PlaceFieldProps {
  location: NamedLocation | null;
  hasError: boolean;
  /** Says where `location` came from. */
  status?: ReactNode;
  onChange: (location: NamedLocation) => void;
}

export function PlaceField({ location, hasError, status, onChange }: PlaceFieldProps) {
  const { t } = useTranslation('sighting');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = location && (location.placeName ?? formatCoordinates(location));
  const error = hasError ? t('errors.place') : undefined;

  return (
    <Labelled label={t('place.label')}>
      <Touchable
        label={name === null ? t('place.choose') : t('place.adjustFrom', { name })}
        onPress={() => setIsPickerOpen(true)}
        style={[fieldOutline({ active: location !== null, error }), styles.field]}
      >
        <Icon
          name={location ? 'pin' : 'map'}
          size={20}
          color="azureText"
          fill={location ? 'haze' : undefined}
        />
        <Text color={location ? 'ink' : 'quiet'} style={styles.name}>
          {name ?? t('place.choose')}
        </Text>
        {location && (
          <Text type="label" color="azureText">
            {t('place.adjust')}
          </Text>
        )}
      </Touchable>
      <ErrorLine>{error}</ErrorLine>
      {status}
      {location && !isInNetherlands(location) && <Banner icon="warning" text={t('place.abroad')} />}
      <LocationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('place.pickerTitle')}
        initialPosition={location}
        onPick={onChange}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10, paddingLeft: 12, paddingRight: space.card, paddingVertical: 6 },
  name: { flex: 1 },
});
