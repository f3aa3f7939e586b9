import type { ListEntry, Person } from '@kievit/domain';
import type { ListComparison } from '@kievit/domain/people';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { toPerson } from '@/lib/user';
import { colors, radius, space } from '@/theme';
import { AvatarStack } from '../AvatarStack';

export type ComparisonGroup = keyof ListComparison<ListEntry>;

const GROUPS: ComparisonGroup[] = ['onlyThem', 'both', 'onlyYou'];
const AVATAR_SIZE = 24;

interface ComparisonTilesProps {
  person: Person;
  comparison: ListComparison<ListEntry>;
  selectedGroup: ComparisonGroup;
  onSelect: (group: ComparisonGroup) => void;
}

/** The size of each comparison group. The selected tile determines which group is listed. */
export function ComparisonTiles({ person, comparison, selectedGroup, onSelect }: ComparisonTilesProps) {
  const { t } = useTranslation('people');
  const viewer = toPerson(useMe());
  const peopleByGroup = { onlyThem: [person], both: [person, viewer], onlyYou: [viewer] };
  return (
    <Row gap={space.gap} align="stretch" role="radiogroup" aria-label={t('profile.tabs.comparison')}>
      {GROUPS.map((group) => {
        const label = t(`comparison.groups.${group}`);
        const speciesCount = comparison[group].length;
        return (
          <Touchable
            key={group}
            role="radio"
            aria-checked={group === selectedGroup}
            label={`${label}: ${speciesCount}`}
            onPress={() => onSelect(group)}
            style={[styles.tile, group === selectedGroup && styles.selectedTile]}
          >
            <AvatarStack people={peopleByGroup[group]} size={AVATAR_SIZE} />
            <Text type="figure">{speciesCount}</Text>
            <Text type="caption" centered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.azure, backgroundColor: colors.haze },
});
