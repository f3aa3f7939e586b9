import { appPaths } from '@kievit/domain';
import type { CupBreakdown } from '@kievit/domain/cups';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import {
  Card,
  Column,
  EmptyState,
  FigureIntro,
  IconTile,
  List,
  QueryFallback,
  Screen,
  shownData,
  StaleBanner,
  Tag,
  Text,
  Touchable,
} from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { space } from '@/theme';
import { useCupBreakdown } from './cup-queries';
import { PointsRow } from './PointsRow';
import { useCupRefresh } from './useCupRefresh';
import { useCupTexts } from './useCupTexts';

function BreakdownHero({ breakdown: { person, cupName, cupType, score } }: { breakdown: CupBreakdown }) {
  const { t } = useTranslation('cups');
  const { formatUnit } = useCupTexts();
  return (
    <FigureIntro
      figure={score}
      unit={formatUnit(cupType, score)}
      text={cupName}
      end={
        <Touchable label={t('breakdown.openProfile')} onPress={() => router.push(appPaths.person(person.id))}>
          <Avatar person={person} size={60} />
        </Touchable>
      }
    />
  );
}

function HiddenSpeciesCard({ breakdown, isOwn }: { breakdown: CupBreakdown; isOwn: boolean }) {
  const { t } = useTranslation('cups');
  if (breakdown.hiddenSpeciesCount === 0) return null;
  return (
    <Card accessible fill="cream" style={styles.hiddenCard}>
      <IconTile icon="lock" color="amberText" />
      <Column grow gap={2}>
        <Text type="bird">{t('breakdown.hidden', { count: breakdown.hiddenSpeciesCount })}</Text>
        <Text type="secondary" color="quiet">
          {t(isOwn ? 'breakdown.ownHiddenText' : 'breakdown.hiddenText')}
        </Text>
      </Column>
      <Tag label={`+${breakdown.hiddenPoints}`} fill="sand" />
    </Card>
  );
}

/** The species behind one member's score. */
export function BreakdownScreen() {
  const { t } = useTranslation('cups');
  const format = useFormat();
  const catalogue = useCatalogue();
  const { id: cupId, userId } = useLocalSearchParams<{ id: string; userId: string }>();
  const isOwn = useMe().id === userId;
  const query = useCupBreakdown(cupId, userId);
  const refreshProps = useCupRefresh();
  const breakdown = shownData(query);

  if (!breakdown) {
    return (
      <Screen title={t('cup')} wash="sand">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen list title={isOwn ? t('breakdown.ownTitle') : breakdown.person.displayName} wash="sand">
      <List
        data={breakdown.species}
        keyExtractor={({ speciesId }) => speciesId}
        renderItem={({ item }) => (
          <PointsRow
            species={catalogue.get(item.speciesId)}
            detail={format.day(item.observedAt)}
            cupType={breakdown.cupType}
            points={item.points}
            onPress={() => router.push(appPaths.sighting(item.sightingId))}
          />
        )}
        ListHeaderComponent={
          <>
            <StaleBanner query={query} />
            <BreakdownHero breakdown={breakdown} />
            <HiddenSpeciesCard breakdown={breakdown} isOwn={isOwn} />
          </>
        }
        ListEmptyComponent={
          breakdown.score === 0 ? (
            <EmptyState title={t('breakdown.emptyTitle')} text={t('breakdown.emptyText')} />
          ) : null
        }
        contentContainerStyle={styles.list}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.margin },

  hiddenCard: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: space.gap },
});
