import { SOURCE_KINDS } from '@kievit/domain/imports';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { allItems, Column, PagedList, Screen, ScreenIntro, Section, Text } from '@/components/ui';
import { fetchImports } from '@/services/api/imports';
import { BY_CURSOR } from '@/services/query-client';
import { space } from '@/theme';
import { BatchCard } from './BatchCard';
import { SourceCard } from './SourceCard';

export function ImportsScreen() {
  const { t } = useTranslation('imports');
  const query = useInfiniteQuery({
    queryKey: ['imports', 'list'],
    queryFn: ({ pageParam }) => fetchImports(pageParam),
    ...BY_CURSOR,
    select: allItems,
  });

  const header = (
    <Column gap={space.gutter} style={styles.header}>
      <ScreenIntro title={t('hero.title')} text={t('hero.text')} />
      <Column gap={space.gap}>
        {SOURCE_KINDS.map((sourceKind) => (
          <SourceCard key={sourceKind} sourceKind={sourceKind} />
        ))}
      </Column>
      <Section title={t('history.title')} />
    </Column>
  );
  return (
    <Screen list title={t('title')} wash="mist">
      <PagedList
        query={query}
        data={query.data}
        header={header}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchCard batch={item} />}
        empty={
          <Text color="quiet" style={styles.emptyText}>
            {t('history.empty')}
          </Text>
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.margin },
  header: { paddingBottom: 10 },
  emptyText: { paddingHorizontal: space.margin - space.gutter },
});
