import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Column, Row, Tag, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { LocalSighting } from '@/lib/logbook';
import { openSharedSighting } from '@/lib/open-sighting';
import { colors, radius, shadows, space } from '@/theme';
import { RetryButton } from './RetryButton';
import { SyncBadge } from './SyncBadge';

/** Each card has half the gap as its own margin. This list padding completes the grid margin. */
export const MASONRY_PADDING = space.grid - space.gap / 2;

const PICTURE_SIZE = 180;

/** A tile of a two-column masonry. Its height follows from the stored photo size, so loading moves nothing. */
export const SightingCard = memo(function SightingCard({ sighting }: { sighting: LocalSighting }) {
  const { t } = useTranslation(['log', 'sighting']);
  const format = useFormat();
  const { photo, count, placeName, syncState } = sighting;
  const isOwn = sighting.userId === useMe().id;
  const name = format.species(useSpecies(sighting.speciesId));
  const day = format.day(sighting.observedAt);
  const labelParts = [
    name,
    t('sighting:count.birds', { count }),
    day,
    placeName,
    isOwn && t(`sync.${syncState}`),
  ];

  return (
    <View style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => (isOwn ? router.push(appPaths.sighting(sighting.id)) : openSharedSighting(sighting))}
      >
        <View
          style={[
            styles.pictureFrame,
            { aspectRatio: photo ? clamp(photo.width / photo.height, 0.7, 1.5) : 1.15 },
          ]}
        >
          <SightingPicture sighting={sighting} size={PICTURE_SIZE} style={styles.picture} />
          <Row gap={4} style={styles.tags}>
            {sighting.visibility === 'private' && (
              <Tag label={t('sighting:visibility.private')} icon="lock" fill="page" />
            )}
            {count > 1 && <Tag label={`${format.number(count)}×`} />}
          </Row>
        </View>
        <Column gap={1} style={styles.caption}>
          <SpeciesName name={name} numberOfLines={3} />
          {placeName !== null && (
            <Text type="caption" color="quiet" numberOfLines={1}>
              {placeName}
            </Text>
          )}
          <Row wrap gap={2} justify="space-between" style={styles.status}>
            <Text type="caption" color="quiet">
              {day}
            </Text>
            {isOwn && <SyncBadge state={syncState} />}
          </Row>
        </Column>
      </Touchable>
      {syncState === 'failed' && <RetryButton sighting={sighting} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    margin: space.gap / 2,
    padding: 5,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  pictureFrame: { overflow: 'hidden', borderRadius: 5, borderTopLeftRadius: 15, borderTopRightRadius: 15 },
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: 0 },
  tags: { position: 'absolute', top: 6, right: 6 },
  caption: { paddingHorizontal: 5, paddingTop: 8, paddingBottom: 4 },
  status: { minHeight: 22 },
});
