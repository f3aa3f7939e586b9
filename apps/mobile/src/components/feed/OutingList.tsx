import { summarizeOuting, type FeedFilter, type FeedGroup } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, List, Row, Text, TotalTile } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { ObserverLink } from './ObserverLink';
import { OutingRow } from './OutingRow';
import { useOutingTitle } from './useOutingTitle';

export function OutingList({ outing, filter }: { outing: FeedGroup; filter: FeedFilter }) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const title = useOutingTitle(outing, filter);
  const [{ observer, observedAt }] = outing;
  const { speciesCount, placeCount } = summarizeOuting(outing);
  const timesMs = outing.map((item) => Date.parse(item.observedAt));
  const startTime = format.time(Math.min(...timesMs));
  const endTime = format.time(Math.max(...timesMs));
  const timeRange = startTime === endTime ? startTime : `${startTime} – ${endTime}`;
  const liferCount = outing.filter(({ first }) => first === 'life').length;
  // A lifer is also a first of the year.
  const yearFirstCount = outing.filter(({ first }) => first !== null).length;

  return (
    <List
      data={outing}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OutingRow item={item} hasPlace={placeCount > 1} />}
      ListHeaderComponent={
        <Column gap={space.gap} style={styles.header}>
          <Column gap={6} style={styles.heading}>
            <Text type="title" role="heading">
              {title}
            </Text>
            <ObserverLink observer={observer} detail={`${format.day(observedAt)} · ${timeRange}`} />
          </Column>
          {filter === 'all' && (
            <Row gap={space.gap} align="stretch">
              <TotalTile
                outlined
                value={format.number(speciesCount)}
                label={t('outing.speciesTotal', { count: speciesCount })}
              />
              <TotalTile
                value={format.number(yearFirstCount)}
                label={t('outing.yearTotal', { count: yearFirstCount })}
              />
              <TotalTile
                value={format.number(liferCount)}
                label={t('outing.liferTotal', { count: liferCount })}
              />
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.grid, paddingBottom: space.gutter },
  heading: { paddingHorizontal: space.gap, paddingBottom: 6 },
});
