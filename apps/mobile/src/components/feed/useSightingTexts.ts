import type { Sighting } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';

/** The display texts of a friend's sighting. */
export function useSightingTexts({ speciesId, count, placeName, rounded, observer }: Sighting) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const speciesName = format.species(useSpecies(speciesId));
  return {
    speciesName,
    countText: count > 1 ? `${format.number(count)}×` : null,
    placeText: placeName !== null && rounded ? t('near', { placeName }) : placeName,
    accessibilityLabel: t('sightingBy', { species: speciesName, name: observer.displayName }),
  };
}
