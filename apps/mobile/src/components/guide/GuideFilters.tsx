import { SPECIES_GROUPS } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import type { SpeciesFilters } from '@/lib/species-filters';

interface GuideFiltersProps {
  filters: SpeciesFilters;
  onChange: (filters: SpeciesFilters) => void;
  /** Hides the group chips unless one is selected, to leave room for results above the keyboard. */
  isCompact: boolean;
}

export function GuideFilters({ filters, onChange, isCompact }: GuideFiltersProps) {
  const { t } = useTranslation(['guide', 'species']);
  const updateFilters = (changes: Partial<SpeciesFilters>) => onChange({ ...filters, ...changes });
  return (
    <View>
      <ChipRow>
        <Chip
          label={t('filters.present')}
          icon="calendar"
          selected={filters.isPresentThisMonth}
          onPress={() => updateFilters({ isPresentThisMonth: !filters.isPresentThisMonth })}
        />
        <Chip
          label={t('filters.wished')}
          icon="star"
          selected={filters.isWished}
          onPress={() => updateFilters({ isWished: !filters.isWished })}
        />
        {(['unseen', 'seen'] as const).map((status) => (
          <Chip
            key={status}
            label={t(`filters.${status}`)}
            icon={status === 'seen' ? 'check' : 'binoculars'}
            selected={filters.seenStatus === status}
            onPress={() => updateFilters({ seenStatus: filters.seenStatus === status ? null : status })}
          />
        ))}
      </ChipRow>
      {(!isCompact || filters.group !== null) && (
        <View style={styles.groups}>
          <ChipRow>
            {SPECIES_GROUPS.map((group) => (
              <Chip
                key={group}
                label={t(`species:groups.${group}`)}
                selected={filters.group === group}
                onPress={() => updateFilters({ group: filters.group === group ? null : group })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { marginTop: -6 },
});
