import {
  appPaths,
  compassPoint,
  distanceKm,
  type CompassPoint,
  type LatLng,
  type RadarItem,
} from '@kievit/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDescribeSighting } from '@/components/map/useDescribeSighting';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Button, Column, Icon, Row, Tag, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { openSightingForm } from '@/lib/open-sighting-form';
import { useLocation } from '@/services/location';
import { colors, radius, space } from '@/theme';

interface RadarItemCardProps {
  item: RadarItem;
  /** Where distance and direction are measured from. The default is the latest fix. */
  referencePosition?: LatLng | null;
}

const BEARING_DEGREES: Record<CompassPoint, number> = {
  n: 0,
  ne: 45,
  e: 90,
  se: 135,
  s: 180,
  sw: 225,
  w: 270,
  nw: 315,
};
const PICTURE_SIZE = 89;

/** Within GPS error a direction has no meaning. */
const SAME_POSITION_KM = 0.025;

function DistanceLabel({ item, referencePosition }: RadarItemCardProps) {
  const { t } = useTranslation(['radar', 'common']);
  const format = useFormat();
  const origin = useLocation(({ fix }) => referencePosition ?? fix);
  if (!origin) return null;

  const km = distanceKm(origin, item);
  const direction = compassPoint(origin, item);
  const isSamePosition = km < SAME_POSITION_KM && !item.rounded;
  const distance = `${item.rounded ? '± ' : ''}${format.distance(km)} ${t(`common:compass.${direction}`)}`;
  return (
    <Row gap={5}>
      <View style={!isSamePosition && { transform: [{ rotate: `${BEARING_DEGREES[direction]}deg` }] }}>
        <Icon name={isSamePosition ? 'locate' : 'direction'} size={16} color="azureText" fill="sky" />
      </View>
      <Text type="label">{isSamePosition ? t('here') : distance}</Text>
    </Row>
  );
}

export const RadarItemCard = memo(function RadarItemCard({ item, referencePosition }: RadarItemCardProps) {
  const { t } = useTranslation(['radar', 'species']);
  const species = useSpecies(item.speciesId);
  const describeSighting = useDescribeSighting();
  const { label, title, speciesName, placeName, ageAndSource, isWished, isNeverSeen } = describeSighting({
    ...item,
    sourceLabel: t(`source.${item.origin}`),
  });

  return (
    <View style={styles.card}>
      <Touchable label={label} onPress={() => router.push(appPaths.radarItem(item))} style={styles.summary}>
        <Column grow gap={6}>
          <SpeciesName name={title} />
          <Row wrap gap={4}>
            <RarityBadge species={{ rarity: item.rarity, status: species.status }} />
            {isWished && <Tag icon="star" label={t('species:wishBird')} fill="cream" color="amberText" />}
            {isNeverSeen && <Tag icon="sparkle" label={t('species:neverSeen')} color="azureText" />}
          </Row>
          <Column gap={1}>
            {placeName !== '' && (
              <Text type="secondary" numberOfLines={2}>
                {item.rounded ? t('near', { placeName }) : placeName}
              </Text>
            )}
            <Text type="secondary" color="quiet">
              {ageAndSource}
            </Text>
          </Column>
        </Column>
        <SightingPicture sighting={item} size={PICTURE_SIZE} style={styles.picture} />
      </Touchable>
      <Row wrap gap={0} style={styles.footer}>
        <Row wrap style={styles.facts}>
          <DistanceLabel item={item} referencePosition={referencePosition} />
          {item.reports > 1 && (
            <Text type="secondary" color="quiet">
              {t('reports', { count: item.reports })}
            </Text>
          )}
        </Row>
        <Button
          look="link"
          icon="plus"
          label={t('seenItToo')}
          aria-label={t('seenItTooFor', { name: speciesName })}
          onPress={() => openSightingForm({ speciesId: item.speciesId })}
          style={styles.action}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: space.card,
    paddingTop: space.card,
  },
  // Shrinks on a narrow screen, to leave room for a long Dutch name.
  picture: { width: '26%', maxWidth: PICTURE_SIZE, height: 'auto', aspectRatio: 1 },
  footer: { paddingLeft: space.card, paddingRight: space.gap },
  facts: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
