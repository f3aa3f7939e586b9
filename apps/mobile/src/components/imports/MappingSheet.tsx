import type { SpeciesSummary } from '@kievit/domain';
import { suggestSpecies } from '@kievit/domain/imports';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SpeciesSearchSheet } from '@/components/species/SpeciesSearchSheet';
import { useCatalogue } from '@/hooks/useCatalogue';
import { getTaxonLabel, type TaxonNames } from './taxon-label';

interface MappingSheetProps<Name> {
  name: Name | undefined;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (name: Name, species: SpeciesSummary) => unknown;
}

/** Retains the name after closing, so that the title does not change during the exit animation. */
export function useMappingSheet<Name extends TaxonNames>() {
  const [state, setState] = useState<{ name?: Name; isOpen: boolean }>({ isOpen: false });
  const { name, isOpen } = state;
  return {
    openMappingSheet: (nextName: Name) => setState({ name: nextName, isOpen: true }),
    mappingSheetProps: { name, isOpen, onClose: () => setState({ name, isOpen: false }) },
  };
}

/** The species search for one unmatched name, opening with the most similar species. */
export function MappingSheet<Name extends TaxonNames>({
  name,
  isOpen,
  onClose,
  onSelect,
}: MappingSheetProps<Name>) {
  const { t } = useTranslation('imports');
  const catalogue = useCatalogue().all;
  const suggestions = useMemo(
    () => (name ? suggestSpecies([name.sourceName, name.commonName], catalogue) : []),
    [name, catalogue],
  );
  if (!name) return null;
  return (
    <SpeciesSearchSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('names.sheetTitle', { name: getTaxonLabel(name) })}
      suggestions={suggestions}
      onChoose={(species) => {
        onClose();
        onSelect(name, species);
      }}
    />
  );
}
