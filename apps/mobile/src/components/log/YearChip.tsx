import { amsterdamYear } from '@kievit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet } from '@/components/ui';
import { getCurrentYear, useLists } from '@/hooks/useLists';

/** Offers every year from the user's first sighting until now. */
export function YearChip({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const { t } = useTranslation('log');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstSeenAt = useLists().lists?.life.at(-1)?.firstSeenAt;
  const currentYear = getCurrentYear();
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
