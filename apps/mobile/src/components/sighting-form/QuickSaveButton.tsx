import type { SpeciesSummary } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, TOUCH_TARGET } from '@/theme';

export interface QuickSave {
  /** The species whose save is waiting for a GPS fix. */
  pendingSpeciesId: string | null;
  onPress: (speciesId: string) => unknown;
}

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
    <IconButton
      icon="check"
      look="sky"
      label={t('quickSave.label', { name })}
      disabled={pendingSpeciesId !== null}
      onPress={() => onPress(species.id)}
    />
  );
}

export function QuickSaveHint() {
  const { t } = useTranslation('sighting');
  return (
    <Row gap={6} justify="center" aria-hidden>
      <View style={styles.legendIcon}>
        <Icon name="check" size={12} />
      </View>
      <Text type="secondary" color="quiet" style={styles.legendText}>
        {t('quickSave.hint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  legendIcon: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.sky },
  legendText: { flexShrink: 1 },
});
