import type { CupSummary, CupType } from '@kievit/domain/cups';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { useSpecies } from '@/hooks/useCatalogue';

export const COVER_SPECIES_IDS = {
  mostSpecies: [
    'alcedo-atthis',
    'vanellus-vanellus',
    'garrulus-glandarius',
    'tadorna-tadorna',
    'haematopus-ostralegus',
  ],
  rarest: ['upupa-epops', 'merops-apiaster', 'coracias-garrulus', 'bombycilla-garrulus'],
} as const satisfies Record<CupType, string[]>;

/** A decorative bird. It is derived from the cup's id, so all members see the same one. */
export function CupCover({ cup, size }: { cup: CupSummary; size: number }) {
  const speciesIds = COVER_SPECIES_IDS[cup.type];
  const index = parseInt(cup.id.slice(0, 4), 16) % speciesIds.length;
  const species = useSpecies(speciesIds[index] ?? speciesIds[0]);
  return <SpeciesPicture species={species} size={size} />;
}
