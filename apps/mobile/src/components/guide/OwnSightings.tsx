import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, RowsCard, SectionHeading } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentLists } from '@/hooks/useLists';
import type { LocalListEntry } from '@/lib/species-lists';
import { openSightingForm } from '@/lib/open-sighting-form';

function openFirstSighting({ isFirstSightingUnknown, sightingId }: LocalListEntry): void {
  if (isFirstSightingUnknown) router.dismissTo('/log');
  else router.push(appPaths.sighting(sightingId));
}

export function OwnSightings({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  const lifeList = useCurrentLists()?.life;
  const entry = lifeList?.find((candidate) => candidate.speciesId === speciesId);
  return (
    <Column gap={10}>
      <SectionHeading title={t('yourSightings.title')} />
      <RowsCard fill="haze">
        {entry && (
          <ListRow
            icon="check"
            iconFill="mint"
            label={t('yourSightings.seen')}
            detail={
              entry.isFirstSightingUnknown
                ? undefined
                : t('firstSeen', { date: format.date(entry.firstSeenAt) })
            }
            onPress={() => openFirstSighting(entry)}
          />
        )}
        <ListRow
          icon="plus"
          iconFill="sky"
          label={t('yourSightings.log')}
          detail={lifeList && !entry ? t('yourSightings.unseen') : undefined}
          onPress={() => openSightingForm({ speciesId })}
        />
      </RowsCard>
    </Column>
  );
}
