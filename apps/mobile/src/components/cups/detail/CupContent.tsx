import type { Cup, LeaderboardEntry, MissingSpecies } from '@kievit/domain/cups';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  QueryFallback,
  Section,
  Segments,
  StaleBanner,
  type QueryStatus,
} from '@/components/ui';
import { space } from '@/theme';
import { useMissingSpecies } from '../cup-queries';
import { useCupRefresh } from '../useCupRefresh';
import { CupHero } from './CupHero';
import { CupNotes } from './CupNotes';
import { LeaderboardRow } from './LeaderboardRow';
import { MissingSpeciesRow } from './MissingSpeciesRow';

type CupTab = 'leaderboard' | 'missing';
type CupRow = LeaderboardEntry | MissingSpecies;

const isLeaderboardEntry = (row: CupRow) => 'userId' in row;

/** One list serves both tabs, so that switching tabs keeps the header mounted. */
export function CupContent({ cup, cupQuery }: { cup: Cup; cupQuery: QueryStatus }) {
  const { t } = useTranslation('cups');
  const [tab, setTab] = useState<CupTab>('leaderboard');
  const isMissingTab = tab === 'missing';
  const missingQuery = useMissingSpecies(cup.id, isMissingTab);
  const refreshProps = useCupRefresh();
  const hasTabs = cup.memberStatus === 'joined' && cup.status !== 'upcoming';

  const header = (
    <Column gap={12} style={styles.header}>
      <StaleBanner query={isMissingTab ? missingQuery : cupQuery} />
      <CupHero cup={cup} />
      {hasTabs ? (
        <Segments<CupTab>
          options={[
            { value: 'leaderboard', label: t('detail.leaderboard') },
            { value: 'missing', label: t(cup.status === 'finished' ? 'detail.missed' : 'detail.missing') },
          ]}
          value={tab}
          onChange={setTab}
        />
      ) : (
        <Section title={t('detail.participants')} count={cup.memberCount} />
      )}
    </Column>
  );
  const missingTabFallback = missingQuery.data ? (
    <EmptyState icon="binoculars" title={t('missing.emptyTitle')} text={t('missing.emptyText')} />
  ) : (
    <QueryFallback query={missingQuery} />
  );

  return (
    <FlashList<CupRow>
      tabIndex={0}
      data={isMissingTab ? missingQuery.data : cup.leaderboard}
      keyExtractor={(row) => (isLeaderboardEntry(row) ? row.userId : row.speciesId)}
      getItemType={(row) => (isLeaderboardEntry(row) ? 'member' : 'species')}
      renderItem={({ item }) =>
        isLeaderboardEntry(item) ? (
          <LeaderboardRow cup={cup} entry={item} />
        ) : (
          <MissingSpeciesRow cupType={cup.type} entry={item} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={isMissingTab ? missingTabFallback : null}
      ListFooterComponent={isMissingTab ? null : <CupNotes cup={cup} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.margin },
  header: { paddingBottom: 12 },
});
