import { speciesName, type SpeciesFacts } from '@kievit/domain';
import { useFormat } from '@/hooks/useFormat';

/** The species' name in the app's language, and in the other supported language. */
export function useSpeciesNames(species: SpeciesFacts) {
  const { language } = useFormat();
  return {
    name: speciesName(species, language),
    secondaryName: speciesName(species, language === 'nl' ? 'en' : 'nl'),
  };
}
