import type { SpeciesSummary } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row, Tag, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, TOUCH_TARGET } from '@/theme';
import type { QuickSave } from './useQuickSave';

export function QuickSaveButton({
  species,
  pendingSpeciesId,
  onPress,
}: QuickSave & { species: SpeciesSummary }) {
  const { t } = useTranslation('sighting');
  const name = useFormat().species(species);
  if (pendingSpeciesId === species.id) {
    return (
      <ActivityIndicator
        aria-label={t('quickSave.waiting')}
        color={colors.azureText}
        style={styles.spinner}
      />
    );
  }
  return (
    <Touchable
      label={t('quickSave.label', { name })}
      disabled={pendingSpeciesId !== null}
      onPress={() => onPress(species.id)}
      style={styles.button}
    >
      <Text type="strong" maxFontSizeMultiplier={1.4}>
        +1
      </Text>
    </Touchable>
  );
}

export function QuickSaveHint({ isWaiting }: { isWaiting: boolean }) {
  const { t } = useTranslation('sighting');
  return (
    <Row gap={6} justify="center" aria-hidden>
      <Tag label="+1" fill="sky" />
      <Text type="secondary" color="quiet" style={styles.legendText}>
        {t(isWaiting ? 'quickSave.waiting' : 'quickSave.hint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sky,
  },
  legendText: { flexShrink: 1 },
});
