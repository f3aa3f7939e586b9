import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useCurrentHour } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useCurrentLists } from '@/hooks/useLists';
import { useMe } from '@/hooks/useMe';
import { space } from '@/theme';
import { AddSightingButton } from './AddSightingButton';
import { LatestLifer } from './LatestLifer';

/** Without the status bar. A small phone gets less, to leave room for the first sightings. */
export const useHeroHeight = () => Math.min(230, useWindowDimensions().height * 0.28);

/** On a shorter life list the latest lifer is among the first cards anyway. */
const MIN_SPECIES_FOR_LATEST_LIFER = 20;
const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
const getDayPart = (hour: number) => DAY_PARTS[Math.floor(hour / 6)] ?? 'morning';

export function LogHero({ hasAddButton }: { hasAddButton: boolean }) {
  const { t } = useTranslation('log');
  const format = useFormat();
  const hour = useCurrentHour();
  const minHeight = useHeroHeight();
  const { displayName } = useMe();
  const lists = useCurrentLists();
  const isShortScreen = useIsShortScreen();
  const latestLifer = lists && lists.life.length >= MIN_SPECIES_FOR_LATEST_LIFER ? lists.life[0] : undefined;
  return (
    <Column justify="space-between" gap={8} style={[styles.hero, { minHeight }]}>
      <Column accessible role="heading">
        <Text type="section" color="quiet">
          {t(`greeting.${getDayPart(hour)}`)}
        </Text>
        <Text type="hero" numberOfLines={1}>
          {displayName}
        </Text>
      </Column>
      {latestLifer && !isShortScreen && <LatestLifer entry={latestLifer} />}
      <Row align="flex-end">
        <Column grow accessible>
          <Text type="total" color="azureText">
            {lists ? format.number(lists.life.length) : '–'}
          </Text>
          <Text type="secondary">
            {t('total', { count: lists?.life.length ?? 0 })}
            {lists && ` · ${t('totalThisYear', { count: lists.annual.length })}`}
          </Text>
        </Column>
        {hasAddButton && <AddSightingButton />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.card, paddingTop: space.margin, paddingBottom: 8 },
});
