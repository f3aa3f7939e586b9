import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Row } from '@/components/ui';
import { colors, radius, space } from '@/theme';

/** How far the two tabs reach over the picture above the card. */
const OVERLAP = 25;
const SLOPE_WIDTH = 24;
const TITLE_PADDING = 17;

interface TitleCardProps {
  title: string;
  /** The round buttons on the right tab. */
  actions: ReactNode;
}

/** A card with two raised tabs: the title on the left, and buttons on the sloped one on the right. */
export function TitleCard({ title, actions, children }: PropsWithChildren<TitleCardProps>) {
  return (
    <View style={styles.card}>
      <View style={styles.background} />
      <Row gap={0} align="stretch" style={styles.tabs}>
        <View style={styles.titleTab}>
          <SpeciesName name={title} type="birdLarge" role="heading" />
        </View>
        <Row gap={0} align="flex-start" style={styles.rightTab}>
          <View aria-hidden>
            <Svg width={SLOPE_WIDTH} height={OVERLAP + 1}>
              <Path d="M0 26V25C15 25 7 0 24 0V26Z" fill={colors.card} />
            </Svg>
          </View>
          <Row gap={2} style={styles.actionTab}>
            {actions}
          </Row>
        </Row>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: -OVERLAP },
  background: {
    position: 'absolute',
    top: OVERLAP,
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  // A title that does not fit beside the buttons moves below them, instead of breaking inside a word.
  tabs: { flexWrap: 'wrap-reverse' },
  rightTab: { marginLeft: 'auto', marginBottom: -TITLE_PADDING },
  titleTab: {
    flexShrink: 1,
    paddingHorizontal: space.card,
    paddingTop: TITLE_PADDING,
    paddingBottom: 7,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  actionTab: {
    paddingTop: 7,
    paddingRight: 8,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
});
