import type { SpeciesSummary } from '@kievit/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeferredSearchField, Divider, EmptyState, List, Sheet, type SheetProps } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { colors, space } from '@/theme';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesSearchProps {
  onChoose: (species: SpeciesSummary) => void;
  /** Shown until something is typed. The default is what is likely this month. */
  suggestions?: readonly SpeciesSummary[];
  actionFor?: (species: SpeciesSummary) => ReactNode;
}

export function NoSuchSpecies() {
  const { t } = useTranslation('species');
  return <EmptyState bird="owls" title={t('noMatch.title')} text={t('noMatch.text')} />;
}

function SpeciesSearch({ onChoose, suggestions, actionFor }: SpeciesSearchProps) {
  const { t } = useTranslation('species');
  const catalogue = useCatalogue();
  const [searchText, setSearchText] = useState('');
  const results = useMemo(
    () => (!searchText && suggestions?.length ? suggestions : catalogue.search(searchText)),
    [catalogue, searchText, suggestions],
  );
  return (
    <>
      <View style={styles.search}>
        <DeferredSearchField label={t('search')} onSearch={setSearchText} />
      </View>
      <View style={styles.results}>
        <List
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SpeciesRow
              species={item}
              action={actionFor?.(item)}
              onPress={() => {
                onChoose(item);
              }}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={NoSuchSpecies}
          contentContainerStyle={styles.list}
        />
      </View>
    </>
  );
}

export function SpeciesSearchSheet({ isOpen, onClose, title, ...search }: SheetProps & SpeciesSearchProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} height={0.9}>
      <SpeciesSearch {...search} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  results: { flex: 1, backgroundColor: colors.card },
  list: { paddingHorizontal: space.gutter },
});
