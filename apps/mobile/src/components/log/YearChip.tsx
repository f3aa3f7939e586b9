import { amsterdamYear, type ListEntry } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet } from '@/components/ui';
import { useCurrentYear } from '@/hooks/useClock';

interface YearChipProps {
  year: number;
  lifeList: readonly ListEntry[] | undefined;
  onChange: (year: number) => void;
}

/** Offers every year from the earliest entry of `lifeList` until now. */
export function YearChip({ year, lifeList, onChange }: YearChipProps) {
  const { t } = useTranslation('log');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstSeenAt = lifeList?.at(-1)?.firstSeenAt;
  const currentYear = useCurrentYear();
  const firstYear = firstSeenAt ? Math.min(amsterdamYear(firstSeenAt), year) : year;
  const years = Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={String(year)}
        aria-label={t('yearChip', { year })}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('year')}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={onChange}
      />
    </>
  );
}
