import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { NoSuchSpecies } from '@/components/species/SpeciesSearchSheet';
import { DeferredSearchField, Divider, List, Text } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMonth } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useIsAfterFirstFrame } from '@/hooks/useHasElapsed';
import type { PickerRow } from '@/lib/species-suggestions';
import { space } from '@/theme';
import { QuickSaveButton } from './QuickSaveButton';
import type { QuickSave } from './useQuickSave';
import { useSpeciesSuggestions } from './useSpeciesSuggestions';

interface SpeciesPickerProps {
  /** Shown above the suggestions, and hidden during a search. */
  header: ReactElement;
  quickSave?: QuickSave;
  onSelect: (speciesId: string) => void;
}

export function SpeciesPicker({ header, quickSave, onSelect }: SpeciesPickerProps) {
  const { t } = useTranslation(['sighting', 'species']);
  const format = useFormat();
  const catalogue = useCatalogue();
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const month = useCurrentMonth();
  const [searchText, setSearchText] = useState('');
  // The rows are rendered while the form slides in.
  const hasList = useIsAfterFirstFrame();
  const suggestions = useSpeciesSuggestions();
  const rows = useMemo(
    () => (searchText ? catalogue.search(searchText).map(({ id }) => ({ speciesId: id })) : suggestions),
    [catalogue, searchText, suggestions],
  );

  function handleSearch(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item }: { item: PickerRow }) {
    if ('section' in item) {
      return (
        <Text type="label" color="quiet" role="heading" style={styles.heading}>
          {t(`species.${item.section}`, { month: format.month(month) })}
        </Text>
      );
    }
    const species = catalogue.get(item.speciesId);
    return (
      <SpeciesRow
        species={species}
        action={quickSave && <QuickSaveButton species={species} {...quickSave} />}
        onPress={() => onSelect(species.id)}
      />
    );
  }

  return (
    <View style={[styles.picker, Boolean(quickSave?.pendingSpeciesId) && styles.locked]}>
      <View style={styles.search}>
        <DeferredSearchField label={t('species:search')} onSearch={handleSearch} />
      </View>
      <View style={styles.picker}>
        {hasList && (
          <List
            ref={listRef}
            data={rows}
            keyExtractor={(row) => ('section' in row ? row.section : row.speciesId)}
            getItemType={(row) => ('section' in row ? 'heading' : 'species')}
            renderItem={renderRow}
            ListHeaderComponent={searchText ? null : header}
            ListEmptyComponent={NoSuchSpecies}
            contentContainerStyle={styles.list}
          />
        )}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  locked: { pointerEvents: 'none' },
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  list: { paddingHorizontal: space.gutter },
  heading: { paddingTop: space.gutter, paddingBottom: 2, paddingHorizontal: 6 },
});
