import type { CupType, MissingSpecies } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { WishButton } from '@/components/species/WishButton';
import { useSpecies } from '@/hooks/useCatalogue';
import { PointsRow } from '../PointsRow';

export function MissingSpeciesRow({ cupType, entry }: { cupType: CupType; entry: MissingSpecies }) {
  const { t } = useTranslation('cups');
  const species = useSpecies(entry.speciesId);
  const names = entry.observers.map(({ displayName }) => displayName).join(', ');
  return (
    <PointsRow
      species={species}
      detail={t(entry.hasMoreObservers ? 'missing.seenByMore' : 'missing.seenBy', { names })}
      cupType={cupType}
      points={entry.points}
      action={<WishButton species={species} />}
    />
  );
}
