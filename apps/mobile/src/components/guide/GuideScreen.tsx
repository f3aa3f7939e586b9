import type { SpeciesSummary } from '@kievit/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoSuchSpecies } from '@/components/species/SpeciesSearchSheet';
import {
  Button,
  ChoiceSheet,
  Column,
  DeferredSearchField,
  EmptyState,
  IconButton,
  List,
  QueryFallback,
  Row,
  Text,
  Wash,
} from '@/components/ui';
import { openIdentify } from '@/lib/open-identify';
import { NO_FILTERS, SORT_ORDERS, type SortOrder } from '@/lib/species-filters';
import { space } from '@/theme';
import { GuideFilters } from './GuideFilters';
import { GuideHero } from './GuideHero';
import { GuideItem } from './GuideItem';
import { useGuideResults } from './useGuideResults';

export function GuideScreen() {
  const { t } = useTranslation(['guide', 'species']);
  const { top } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SpeciesSummary>>(null);
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('frequency');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [isGrid, setIsGrid] = useState(false);

  const isSearching = searchText !== '';
  const { results, lifeList, unresolvedQuery, emptyReason } = useGuideResults(searchText, filters, sortOrder);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const header = (
    <View style={styles.listHeader}>
      {!isSearching && (
        <GuideHero
          speciesCount={results.length}
          seenCount={lifeList && results.filter(({ id }) => lifeList.has(id)).length}
        >
          <IconButton icon="filter" label={t('sort.title')} onPress={() => setIsSortSheetOpen(true)} />
          <IconButton
            icon={isGrid ? 'list' : 'grid'}
            label={isGrid ? t('showList') : t('showGrid')}
            onPress={() => setIsGrid(!isGrid)}
          />
        </GuideHero>
      )}
      <GuideFilters filters={filters} onChange={setFilters} isCompact={isSearching} />
    </View>
  );

  const renderEmptyState = () => {
    if (unresolvedQuery) return <QueryFallback query={unresolvedQuery} />;
    if (emptyReason === 'noMatch') return <NoSuchSpecies />;
    return (
      <EmptyState title={t(`empty.${emptyReason}.title`)} text={t(`empty.${emptyReason}.text`)}>
        <Button label={t('filters.clear')} onPress={() => setFilters(NO_FILTERS)} />
      </EmptyState>
    );
  };

  return (
    <Column grow style={{ paddingTop: top }}>
      <Wash tint="mist" height={top + 340} />
      <Column gap={10} style={styles.toolbar}>
        <Row>
          <Text type="hero" role="heading" style={styles.title}>
            {t('title')}
          </Text>
          <Button
            small
            icon="scan"
            label={t('identify')}
            aria-label={t('identifyLabel')}
            onPress={() => openIdentify()}
          />
        </Row>
        <DeferredSearchField label={t('species:search')} onSearch={setSearchText} />
      </Column>
      <List
        // FlashList keeps the grid's row heights when numColumns changes, so it is remounted.
        key={isGrid ? 'grid' : 'list'}
        ref={listRef}
        data={results}
        numColumns={isGrid ? 2 : 1}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <GuideItem
            species={item}
            isSeen={lifeList?.has(item.id) ?? false}
            layout={isGrid ? 'card' : 'row'}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={styles.list}
      />
      <ChoiceSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title={t('sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
    </Column>
  );
}

/** Each item adds half a gap of its own margin. */
const LIST_PADDING = space.gutter - space.gap / 2;

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.gutter, paddingTop: 14, paddingBottom: 8 },
  title: { flex: 1, paddingLeft: space.margin - space.gutter },
  list: { paddingHorizontal: LIST_PADDING, paddingBottom: space.margin },
  listHeader: { marginHorizontal: -LIST_PADDING },
});
