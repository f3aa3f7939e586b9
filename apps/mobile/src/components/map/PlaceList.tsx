import type { Place } from '@kievit/domain/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider, EmptyState, List, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { colors, space } from '@/theme';

interface PlaceListProps {
  places: readonly Place[];
  onSelect: (place: Place) => void;
  header?: ReactElement;
}

const KIND_ICONS = {
  town: { icon: 'pin', iconFill: 'haze' },
  nature: { icon: 'binoculars', iconFill: 'mint' },
  island: { icon: 'map', iconFill: 'sand' },
} as const;

export function PlaceList({ places, onSelect, header }: PlaceListProps) {
  const { t } = useTranslation('map');

  function renderRow({ item: place }: { item: Place }) {
    // Place names repeat, so every row names its municipality and province.
    const region = [...new Set([place.municipality, place.province])].filter(Boolean).join(', ');
    return (
      <ListRow
        label={place.name}
        detail={joinDetails([t(`places.kinds.${place.kind}`), region])}
        {...KIND_ICONS[place.kind]}
        end={null}
        onPress={() => {
          Keyboard.dismiss();
          onSelect(place);
        }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <List
        data={places}
        keyExtractor={({ name, kind, lat, lng }) => `${name}/${kind}/${lat}/${lng}`}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="map" title={t('places.noMatch.title')} text={t('places.noMatch.text')} />
        }
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
  list: { paddingHorizontal: space.gutter },
});
