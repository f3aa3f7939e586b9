import { appPaths } from '@kievit/domain';
import type { CupSummary } from '@kievit/domain/cups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, Tag, Text, Touchable } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { colors, radius, space } from '@/theme';
import { useCups } from './cup-queries';
import { groupCups } from './cup-sections';
import { CupCover } from './CupCover';
import { OwnRankFigure } from './OwnRankFigure';
import { useCupTexts } from './useCupTexts';

function StripCard({ cup, nowMs, isFullWidth }: { cup: CupSummary; nowMs: number; isFullWidth?: boolean }) {
  const { t } = useTranslation('cups');
  const { formatCardLabel, formatCountdown, formatScore } = useCupTexts();
  return (
    <Touchable
      label={formatCardLabel(cup, nowMs)}
      onPress={() => router.navigate(appPaths.cup(cup.id))}
      style={[styles.card, isFullWidth ? styles.fullWidthCard : styles.scrollingCard]}
    >
      <CupCover cup={cup} size={56} />
      <Column grow gap={1} align="flex-start">
        <Text type="note" numberOfLines={1} style={styles.line}>
          {cup.name}
        </Text>
        {cup.ownResult ? (
          <Text type="label" color="azureText">
            {formatScore(cup.type, cup.ownResult.score)}
          </Text>
        ) : (
          <Tag fill="amber" label={t('invitation.tag')} />
        )}
        <Text type="caption" color="quiet" numberOfLines={1} style={styles.line}>
          {formatCountdown(cup, nowMs)}
        </Text>
      </Column>
      <OwnRankFigure cup={cup} textType="figure" />
    </Touchable>
  );
}

/** The active cups and open invitations, above the feed. Renders nothing when there are none. */
export function CupsStrip() {
  const nowMs = useCurrentMinute();
  const { active, invited } = groupCups(useCups().data ?? []);
  const cups = [...active, ...invited];
  const [firstCup] = cups;
  if (!firstCup) return null;
  if (cups.length === 1) return <StripCard cup={firstCup} nowMs={nowMs} isFullWidth />;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      {cups.map((cup) => (
        <StripCard key={cup.id} cup={cup} nowMs={nowMs} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gap, paddingHorizontal: space.grid },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 80,
    paddingVertical: 8,
    paddingLeft: 10,
    paddingRight: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  fullWidthCard: { marginHorizontal: space.grid },
  scrollingCard: { width: 276 },
  line: { alignSelf: 'stretch' },
});
