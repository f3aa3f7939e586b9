import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Column, EmptyState, List, QueryFallback, Segments } from '@/components/ui';
import { useIsAfterFirstFrame } from '@/hooks/useHasElapsed';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { space } from '@/theme';
import { sortRadarItems, type RadarOrder } from './radar-rules';
import { RadarItemCard } from './RadarItemCard';
import { useEmptyAction } from './useEmptyAction';
import type { RadarData } from './useRadarData';
import type { RadarSettings } from './useRadarSettings';
import { useStableFix } from './useStableFix';

interface RadarListProps {
  settings: RadarSettings;
  data: RadarData;
}

/** The list is sorted by distance again once the phone has moved this far. */
const SORT_STEP_KM = 0.03;

function CardGap() {
  return <View style={styles.gap} />;
}

function EmptyList({ settings, data }: RadarListProps) {
  const { t } = useTranslation(['radar', 'map']);
  const action = useEmptyAction(settings);
  if (data.isAwaitingCenter && settings.locationStatus === 'timedOut') {
    return (
      <EmptyState icon="locate" title={t('list.locating')} text={t('map:noFix')}>
        <Button label={t('empty.goNationwide')} onPress={() => settings.setMode('nationwide')} />
      </EmptyState>
    );
  }
  if (!data.query.data) return <QueryFallback query={data.query} />;
  return (
    <EmptyState bird="herons" title={t('empty.title')} text={t(`empty.${settings.filter}`)}>
      <Button {...action} />
    </EmptyState>
  );
}

export function RadarList({ settings, data }: RadarListProps) {
  const { t } = useTranslation('radar');
  const fix = useStableFix(SORT_STEP_KM);
  const { query, result } = data;
  const { refreshing, onRefresh } = usePullToRefresh(query);
  const { mode, filter, radiusKm, place } = settings;
  const origin = place ?? fix;
  const orders: RadarOrder[] = origin ? ['best', 'nearest', 'newest'] : ['best', 'newest'];
  const order = !origin && settings.order === 'nearest' ? 'best' : settings.order;
  const resultItems = result?.items;
  const items = useMemo(() => sortRadarItems(resultItems ?? [], order, origin), [resultItems, order, origin]);

  // The cards are rendered while the sheet slides up.
  const isAfterFirstFrame = useIsAfterFirstFrame();
  if (!isAfterFirstFrame) return null;

  const header = result && items.length > 1 && (
    <Column gap={space.gap} style={styles.header}>
      <Segments
        options={orders.map((value) => ({ value, label: t(`order.${value}`) }))}
        value={order}
        onChange={settings.setOrder}
      />
      {result.total > items.length && <Banner text={t('list.truncatedHint')} />}
    </Column>
  );
  return (
    <List
      // A different search starts at the top.
      key={[mode, filter, radiusKm, place?.name].join()}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RadarItemCard item={item} referencePosition={place} />}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<EmptyList settings={settings} data={data} />}
      refreshing={refreshing}
      onRefresh={data.isAwaitingCenter ? undefined : onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.grid, paddingBottom: space.gutter },
  header: { paddingBottom: space.grid },
  gap: { height: space.gap },
});
