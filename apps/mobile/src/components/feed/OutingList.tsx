import { summarizeOuting, type FeedFilter, type FeedGroup } from '@kievit/domain/feed';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, TotalTile } from '@/components/ui';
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
  const liferCount = outing.filter(({ first }) => first === 'life').length;
  // A lifer is also a first of the year.
  const yearFirstCount = outing.filter(({ first }) => first !== null).length;

  return (
    <FlashList
      data={outing}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <OutingRow item={item} hasPlace={placeCount > 1} />}
      ListHeaderComponent={
        <Column gap={space.gap} style={styles.header}>
          <Column style={styles.heading}>
            <Text type="title" role="heading">
              {title}
            </Text>
            <Row justify="space-between">
              <ObserverLink observer={observer} />
              <Text type="secondary" color="quiet">
                {format.day(observedAt)}
              </Text>
            </Row>
          </Column>
          {filter === 'all' && (
            <Row gap={space.gap} align="stretch">
              <TotalTile outlined value={format.number(speciesCount)} label={t('outing.speciesTotal')} />
              <TotalTile value={format.number(yearFirstCount)} label={t('outing.yearTotal')} />
              <TotalTile value={format.number(liferCount)} label={t('outing.liferTotal')} />
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.grid, paddingBottom: space.gutter },
  heading: { paddingHorizontal: space.gap },
});
