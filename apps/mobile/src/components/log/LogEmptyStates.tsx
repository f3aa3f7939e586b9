import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';

/** Pass `year` when only that year is empty. */
export function NoSightings({ year }: { year?: number }) {
  const { t } = useTranslation('log');
  const texts =
    year === undefined
      ? { title: t('empty.title'), text: t('empty.text') }
      : { title: t('emptyYear.title', { year }), text: t('emptyYear.text') };
  return (
    <EmptyState bird="herons" {...texts}>
      <Button icon="plus" label={t('empty.action')} onPress={() => openSightingForm()} />
    </EmptyState>
  );
}

export function NoMatches() {
  const { t } = useTranslation('log');
  return <EmptyState bird="owls" title={t('noMatch.title')} text={t('noMatch.text')} />;
}
