import { useTranslation } from 'react-i18next';
import { SpeciesFan } from '@/components/species/SpeciesFan';
import { Button, EmptyState } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';

const GARDEN_BIRD_IDS = ['parus-major', 'erithacus-rubecula', 'passer-domesticus'] as const;

/** Pass `year` when only that year is empty. */
export function NoSightings({ year }: { year?: number }) {
  const { t } = useTranslation('log');
  const texts =
    year === undefined
      ? { title: t('empty.title'), text: t('empty.text') }
      : { title: t('emptyYear.title', { year }), text: t('emptyYear.text') };
  return (
    <EmptyState picture={<SpeciesFan speciesIds={GARDEN_BIRD_IDS} />} {...texts}>
      <Button icon="plus" label={t('empty.action')} onPress={() => openSightingForm()} />
    </EmptyState>
  );
}

export function NoMatches() {
  const { t } = useTranslation('log');
  return <EmptyState bird="owls" title={t('noMatch.title')} text={t('noMatch.text')} />;
}
