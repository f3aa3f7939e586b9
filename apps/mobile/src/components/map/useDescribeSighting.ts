import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLifeList } from '@/hooks/useLists';
import { useWishedIds } from '@/hooks/useWishes';
import type { MapSighting } from './map-sighting';

export interface SightingDescription {
  speciesName: string;
  /** The count, where known, and `speciesName`. */
  title: string;
  placeName: string;
  ageAndSource: string;
  isWished: boolean;
  /** False while the life list is unknown. */
  isNeverSeen: boolean;
  /** The names of the marks that apply, for accessible names. */
  markLabels: string[];
  /** The accessible name: the callout's text and `markLabels`. */
  label: string;
}

/** Returns the function that builds the texts and marks shared by a sighting's pin, row and card. */
export function useDescribeSighting(): (sighting: MapSighting) => SightingDescription {
  const { t } = useTranslation(['map', 'species']);
  const catalogue = useCatalogue();
  const format = useFormat();
  const lifeList = useLifeList();
  const wishedIds = useWishedIds();
  const now = useCurrentMinute();

  return useCallback(
    ({ speciesId, count, placeName, observedAt, sourceLabel }) => {
      const speciesName = format.species(catalogue.get(speciesId));
      const title = count === null ? speciesName : t('countedSpecies', { count, name: speciesName });
      const age = format.age(observedAt, now);
      const isWished = wishedIds.has(speciesId);
      const isNeverSeen = lifeList !== undefined && !lifeList.has(speciesId);
      const markLabels = [
        ...(isWished ? [t('species:wishBird')] : []),
        ...(isNeverSeen ? [t('species:neverSeen')] : []),
      ];
      return {
        speciesName,
        title,
        placeName: placeName ?? '',
        ageAndSource: `${age} · ${sourceLabel}`,
        isWished,
        isNeverSeen,
        markLabels,
        label: [title, placeName, age, sourceLabel, ...markLabels].filter(Boolean).join(', '),
      };
    },
    [t, catalogue, format, lifeList, wishedIds, now],
  );
}
