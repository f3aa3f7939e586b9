import type { Sighting } from '@kievit/domain';
import { StyleSheet } from 'react-native';
import { useSightingTexts } from '@/components/feed/useSightingTexts';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Column, Row, Text } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { space } from '@/theme';

/** Identifies the sighting above its comments, because the sheet covers the card that opened it. */
export function CommentSubject({ sighting }: { sighting: Sighting }) {
  const { speciesName, placeText } = useSightingTexts(sighting);
  return (
    <Row accessible gap={10} style={styles.subject}>
      <SightingPicture sighting={sighting} size={44} />
      <Column grow gap={1}>
        <SpeciesName name={speciesName} />
        <Text type="secondary" color="quiet" numberOfLines={1}>
          {joinDetails([sighting.observer.displayName, placeText])}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ subject: { paddingHorizontal: space.margin, paddingBottom: 12 } });
