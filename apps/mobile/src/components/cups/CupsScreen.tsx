import type { CupSummary } from '@kievit/domain/cups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeciesFan } from '@/components/species/SpeciesFan';
import { Button, EmptyState, FigureIntro, PagedList, Screen, Section } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { space } from '@/theme';
import { cupPaths } from './cup-paths';
import { useCups } from './cup-queries';
import { CUP_SECTIONS, groupCups, type CupSection } from './cup-sections';
import { CupCard } from './CupCard';

const FAN_SPECIES_IDS = ['haematopus-ostralegus', 'coracias-garrulus', 'tadorna-tadorna'] as const;

function CupsHero({ activeCount }: { activeCount: number }) {
  const { t } = useTranslation('cups');
  return (
    <FigureIntro
      figure={activeCount}
      unit={t('list.activeCount', { count: activeCount })}
      text={t('list.tagline')}
    />
  );
}

export function CupsScreen() {
  const { t } = useTranslation('cups');
  const nowMs = useCurrentMinute();
  const query = useCups();
  const cupsBySection = groupCups(query.data ?? []);
  const rows = CUP_SECTIONS.filter((section) => cupsBySection[section].length > 0).flatMap<
    CupSection | CupSummary
  >((section) => [section, ...cupsBySection[section]]);

  function renderRow(row: CupSection | CupSummary) {
    if (typeof row !== 'string') return <CupCard cup={row} nowMs={nowMs} />;
    return (
      <View style={styles.heading}>
        <Section title={t(`list.sections.${row}`)} />
      </View>
    );
  }

  return (
    <Screen
      list
      title={t('title')}
      wash="sand"
      footer={<Button icon="plus" label={t('newCup')} onPress={() => router.navigate(cupPaths.new)} />}
    >
      <PagedList
        query={query}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        header={rows.length > 0 && <CupsHero activeCount={cupsBySection.active.length} />}
        empty={
          <EmptyState
            picture={<SpeciesFan speciesIds={FAN_SPECIES_IDS} />}
            title={t('list.emptyTitle')}
            text={t('list.emptyText')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  heading: { paddingBottom: 10 },
});
