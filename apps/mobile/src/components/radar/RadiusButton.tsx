import { RADAR_RADII_KM } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Icon, Row, Text, Touchable } from '@/components/ui';
import { colors } from '@/theme';
import type { RadarSettings } from './useRadarSettings';

export function RadiusButton({ settings: { radiusKm, setRadiusKm } }: { settings: RadarSettings }) {
  const { t } = useTranslation('radar');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('radius.label', { radiusKm })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Row gap={4} style={styles.content}>
          <Text type="label" color="azureText" maxFontSizeMultiplier={1.4}>
            {t('radius.value', { radiusKm })}
          </Text>
          <Icon name="down" size={14} color="azureText" />
        </Row>
      </Touchable>
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('radius.title')}
        options={RADAR_RADII_KM.map((value) => ({ value, label: t('radius.value', { radiusKm: value }) }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  content: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
});
