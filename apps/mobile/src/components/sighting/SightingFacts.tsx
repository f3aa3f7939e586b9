import type { Sighting } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocationMap } from '@/components/map/LocationMap';
import { VISIBILITY_ICONS } from '@/components/sighting-form/VisibilityChips';
import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function FactRow({ icon, text, detail }: { icon: IconName; text: string; detail?: string }) {
  return (
    <Row gap={12} accessible>
      <Icon name={icon} size={22} color="amberText" fill="sand" />
      <Column grow>
        <Text>{text}</Text>
        {detail !== undefined && (
          <Text type="caption" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Place, time, count and visibility, followed by the map if the sighting has a position. */
export function SightingFacts({ sighting }: { sighting: Sighting }) {
  const { t } = useTranslation('sighting');
  const format = useFormat();
  const { lat, lng, rounded, placeName, observedAt, count, visibility, speciesId } = sighting;
  const position = lat === null || lng === null ? null : { lat, lng };
  const precisionText = rounded ? t('place.rounded') : undefined;
  return (
    <>
      <Card style={styles.card}>
        <FactRow
          icon="pin"
          text={placeName ?? t('place.unknown')}
          detail={position ? precisionText : t('place.noPosition')}
        />
        <FactRow icon="clock" text={`${format.day(observedAt)}, ${format.time(observedAt)}`} />
        <FactRow icon="tally" text={t('count.birds', { count })} />
        <FactRow
          icon={VISIBILITY_ICONS[visibility]}
          text={t(`visibility.${visibility}`)}
          detail={t(`visibility.hints.${visibility}`)}
        />
      </Card>
      {position && (
        <LocationMap position={position} rounded={rounded} speciesId={speciesId} placeName={placeName} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 } });
