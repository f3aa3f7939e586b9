import { RADAR_RADII_KM } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ChoiceSheet } from '@/components/ui';
import { CHIPS_BY_MODE, isChipSelected } from './radar-rules';
import type { RadarSettings } from './useRadarSettings';

export function RadarFilters({ settings }: { settings: RadarSettings }) {
  const { t } = useTranslation('radar');
  const [isRadiusSheetOpen, setIsRadiusSheetOpen] = useState(false);
  const { mode, filter, radiusKm } = settings;
  return (
    <>
      <ChipRow>
        {CHIPS_BY_MODE[mode].map((chip) => (
          <Chip
            key={chip}
            floating
            label={t(`chips.${chip}`)}
            selected={isChipSelected(filter, chip)}
            onPress={() => settings.toggleChip(chip)}
          />
        ))}
        {mode === 'nearby' && (
          <Chip
            floating
            role="button"
            label={t('radius.value', { radiusKm })}
            aria-label={t('radius.label', { radiusKm })}
            onPress={() => setIsRadiusSheetOpen(true)}
          />
        )}
      </ChipRow>
      <ChoiceSheet
        isOpen={isRadiusSheetOpen}
        onClose={() => setIsRadiusSheetOpen(false)}
        title={t('radius.title')}
        options={RADAR_RADII_KM.map((value) => ({ value, label: t('radius.value', { radiusKm: value }) }))}
        value={radiusKm}
        onChange={settings.setRadiusKm}
      />
    </>
  );
}
