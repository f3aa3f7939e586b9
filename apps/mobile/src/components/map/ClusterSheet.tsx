import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Column, Icon, List, Sheet, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/theme';
import type { MapSighting } from './map-sighting';
import { useDescribeSighting } from './useDescribeSighting';

interface ClusterSheetProps<Item> {
  isOpen: boolean;
  onClose: () => void;
  sightings: readonly Item[];
  onSelect: (sighting: Item) => void;
}

/** Lists the members of a cluster that zooming cannot separate. */
export function ClusterSheet<Item extends MapSighting>({
  isOpen,
  onClose,
  sightings,
  onSelect,
}: ClusterSheetProps<Item>) {
  const { t } = useTranslation('map');
  const describeSighting = useDescribeSighting();

  function renderRow({ item }: { item: Item }) {
    const { label, title, ageAndSource } = describeSighting(item);
    return (
      <Touchable
        label={label}
        onPress={() => {
          onClose();
          onSelect(item);
        }}
        style={styles.row}
      >
        <SightingPicture sighting={item} size={56} />
        <Column grow gap={2}>
          <Text type="bird">{title}</Text>
          <Text type="secondary" color="quiet">
            {ageAndSource}
          </Text>
        </Column>
        <Icon name="forward" size={18} color="quiet" />
      </Touchable>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('sameSpot')} count={sightings.length} height={0.55}>
      <List
        data={sightings}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.grid, paddingBottom: space.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: space.gap,
    padding: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
