import { PLACES, searchPlaces } from '@kievit/domain/catalogue';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestPosition } from '@/components/map/LocateButton';
import { PlaceList } from '@/components/map/PlaceList';
import { ListRow, SearchField, Sheet, Text } from '@/components/ui';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { useMe } from '@/hooks/useMe';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';
import { getHome } from '@/lib/user';
import { space } from '@/theme';
import type { RadarPlace } from './useRadarSettings';

interface PlaceSearchProps {
  /** Null selects the phone's position. */
  onSelect: (place: RadarPlace | null) => void;
}

/** Well-known birding areas, listed until something is typed. The selection is model-labelled. */
const SUGGESTED_NAMES = [
  'Brabantse Biesbosch',
  'Brouwersdam',
  'Groote Peel',
  'Lauwersmeer',
  'Ooijpolder',
  'Oostvaardersplassen',
  'Texel',
  'Zuidpier IJmuiden',
];
const SUGGESTED_PLACES = PLACES.filter(({ name, kind }) => kind !== 'town' && SUGGESTED_NAMES.includes(name));

function Shortcuts({ onSelect }: PlaceSearchProps) {
  const { t } = useTranslation('radar');
  const home = getHome(useMe());
  return (
    <>
      <ListRow
        icon="locate"
        iconFill="sky"
        label={t('place.myPosition')}
        end={null}
        onPress={() => {
          onSelect(null);
          return requestPosition();
        }}
      />
      {home && (
        <ListRow
          icon="home"
          label={t('place.home')}
          end={null}
          onPress={() => onSelect({ name: t('place.home'), ...home })}
        />
      )}
      <Text type="label" color="quiet" role="heading" style={styles.heading}>
        {t('place.suggestions')}
      </Text>
    </>
  );
}

function PlaceSearch({ onSelect }: PlaceSearchProps) {
  const { t } = useTranslation('map');
  const inputRef = useSheetAutoFocus();
  const [searchText, setSearchText] = useState('');
  const query = useDelayedValue(searchText.trim());
  const places = useMemo(() => (query ? searchPlaces(query) : SUGGESTED_PLACES), [query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          ref={inputRef}
          label={t('places.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PlaceList
        places={places}
        onSelect={onSelect}
        header={query ? undefined : <Shortcuts onSelect={onSelect} />}
      />
    </>
  );
}

export function PlaceSheet({
  isOpen,
  onClose,
  onSelect,
}: PlaceSearchProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('radar');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('place.choose')} height={0.9}>
      <PlaceSearch
        onSelect={(place) => {
          onSelect(place);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  heading: { paddingTop: 10, paddingBottom: 2 },
});
