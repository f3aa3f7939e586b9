import type { CupType } from '@kievit/domain/cups';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { Tag } from '@/components/ui';
import { colors, radius, rarityFill, space } from '@/theme';

type PointsRowProps = Pick<ComponentProps<typeof SpeciesRow>, 'species' | 'detail' | 'action' | 'onPress'> & {
  cupType: CupType;
  points: number;
};

/** A species with its points in a cup. It includes the gap to the next row. */
export function PointsRow({ cupType, points, ...row }: PointsRowProps) {
  // In a rarest cup, the points equal the rarity level at which the species was scored.
  const fill = cupType === 'rarest' ? rarityFill(points) : 'haze';
  return (
    <SpeciesRow
      {...row}
      end={<Tag label={`+${points}`} fill={fill} />}
      style={[styles.row, row.action !== undefined && styles.withAction]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: space.gap,
    paddingLeft: 10,
    paddingRight: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  withAction: { paddingRight: 4 },
});
