import { drawBrandMark } from '@kievit/artwork';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork, Column, StaleBanner, Text } from '@/components/ui';
import { useCurrentYear } from '@/hooks/useClock';
import { useStats } from '@/hooks/useStats';
import { colors, space } from '@/theme';
import { MeHeader } from './MeHeader';
import { MeMenu } from './MeMenu';
import { SpeciesChart } from './SpeciesChart';
import { Totals } from './Totals';

const EMBLEM = drawBrandMark(colors.mist);

export function MeScreen() {
  const { t } = useTranslation('me');
  const { top } = useSafeAreaInsets();
  const currentYear = useCurrentYear();
  const statsQuery = useStats(currentYear);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.emblem}>
          <Artwork drawing={EMBLEM} width={120} />
        </View>
        <MeHeader />
        <Column gap={space.gap}>
          <StaleBanner query={statsQuery} />
          <Totals currentYear={currentYear} />
          <SpeciesChart currentYear={currentYear} />
        </Column>
        <MeMenu />
        <Text type="caption" color="quiet" centered>
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { gap: space.margin, padding: space.margin, paddingTop: 76, overflow: 'hidden' },
  emblem: { position: 'absolute', top: -4, right: -16, opacity: 0.7, pointerEvents: 'none' },
});
