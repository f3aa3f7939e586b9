import { foldName, type SpeciesSummary } from '@kievit/domain';
import type { NameMappings, UnmatchedName } from '@kievit/domain/imports';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, List, SearchField, Section, Sheet, Text } from '@/components/ui';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { space } from '@/theme';
import { MappingSheet, useMappingSheet } from './MappingSheet';
import { UnmatchedNameRow } from './UnmatchedNameRow';

interface UnmatchedNamesProps {
  names: UnmatchedName[];
  hint: string;
  /** Mappings that have not been submitted yet and can still be removed with `onUnmap`. */
  mappings?: NameMappings;
  onMap: (name: UnmatchedName, species: SpeciesSummary) => unknown;
  onUnmap?: (name: UnmatchedName) => void;
}

/** A foreign trip can add hundreds of names. The rest are in a sheet, so that they lengthen no screen. */
const INLINE_NAME_COUNT = 3;

function NameSearch({
  names,
  renderName,
}: {
  names: UnmatchedName[];
  renderName: (name: UnmatchedName) => ReactElement;
}) {
  const { t } = useTranslation('imports');
  const [searchText, setSearchText] = useState('');
  const query = useDelayedValue(foldName(searchText));
  const matchingNames = useMemo(
    () => names.filter(({ commonName, sourceName }) => foldName(commonName + sourceName).includes(query)),
    [names, query],
  );
  return (
    <>
      <View style={styles.padded}>
        <SearchField label={t('names.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <List
        data={matchingNames}
        keyExtractor={({ sourceName }) => sourceName}
        renderItem={({ item }) => renderName(item)}
        ListEmptyComponent={
          <Text color="quiet" centered>
            {t('names.noResults')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </>
  );
}

export function UnmatchedNames({ names, hint, mappings, onMap, onUnmap }: UnmatchedNamesProps) {
  const { t } = useTranslation('imports');
  const [isListOpen, setIsListOpen] = useState(false);
  const { openMappingSheet, mappingSheetProps } = useMappingSheet<UnmatchedName>();
  if (names.length === 0) return null;

  const renderName = (name: UnmatchedName) => (
    <UnmatchedNameRow
      name={name}
      mappedSpeciesId={mappings?.get(name.sourceName)}
      onPress={() => openMappingSheet(name)}
      onUnmap={() => onUnmap?.(name)}
    />
  );
  // iOS presents one modal at a time, so the species search is nested in the list sheet while that is open.
  const mappingSheet = <MappingSheet {...mappingSheetProps} onSelect={onMap} />;
  return (
    <Section title={t('names.title')} count={names.length} hint={hint}>
      <View>
        {names.slice(0, INLINE_NAME_COUNT).map((name) => (
          <View key={name.sourceName}>{renderName(name)}</View>
        ))}
        {names.length > INLINE_NAME_COUNT && (
          <Button
            look="link"
            label={t('names.showAll', { count: names.length })}
            onPress={() => setIsListOpen(true)}
          />
        )}
        <Sheet
          isOpen={isListOpen}
          onClose={() => setIsListOpen(false)}
          title={t('names.title')}
          count={names.length}
          height={0.9}
        >
          <NameSearch names={names} renderName={renderName} />
          {isListOpen && mappingSheet}
        </Sheet>
        {!isListOpen && mappingSheet}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.gutter, paddingBottom: 12 } });
