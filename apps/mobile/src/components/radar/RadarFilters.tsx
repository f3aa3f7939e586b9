import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui';
import { CHIPS_BY_MODE, isChipSelected } from './radar-rules';
import type { RadarSettings } from './useRadarSettings';

export function RadarFilters({ settings }: { settings: RadarSettings }) {
  const { t } = useTranslation('radar');
  const { mode, filter } = settings;
  return (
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
    </ChipRow>
  );
}
