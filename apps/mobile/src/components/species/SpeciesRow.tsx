import { appPaths, type SpeciesSummary } from '@kievit/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { SpeciesName } from './SpeciesName';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesRowProps {
  species: SpeciesSummary;
  /** The second line. It is the scientific name unless given. */
  detail?: string;
  /** Tags or a figure at the end of the tappable part. */
  end?: ReactNode;
  /** A control of its own beside the row, such as the wish star. */
  action?: ReactNode;
  /** Opens the species unless given. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A bird in any list: 68 high, without margins of its own. */
export function SpeciesRow({ species, detail, end, action, onPress, style }: SpeciesRowProps) {
  const name = useFormat().species(species);
  return (
    <Row gap={4} style={style}>
      <Touchable
        label={name}
        accessibilityHint={detail}
        onPress={
          onPress ??
          (() => {
            router.push(appPaths.species(species.id));
          })
        }
        style={styles.row}
      >
        <SpeciesPicture species={species} size={52} />
        <Column grow gap={2}>
          <SpeciesName name={name} numberOfLines={3} />
          <Text type={detail ? 'secondary' : 'scientific'} color="quiet" numberOfLines={detail ? 2 : 1}>
            {detail ?? species.sciName}
          </Text>
        </Column>
        {end}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 68, paddingVertical: 8 },
});
