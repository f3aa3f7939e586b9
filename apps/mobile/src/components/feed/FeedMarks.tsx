import { RARE_FROM } from '@kievit/domain';
import type { FeedItem } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { RarityBadge } from '@/components/species/RarityBadge';
import { Row, Tag } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useLifeList } from '@/hooks/useLists';
import { useWishedIds } from '@/hooks/useWishes';

export function FeedMarks({ item: { speciesId, first } }: { item: FeedItem }) {
  const { t } = useTranslation(['feed', 'species']);
  const species = useSpecies(speciesId);
  const isRare = species.rarity >= RARE_FROM.nearby;
  const isWished = useWishedIds().has(speciesId);
  const isNeverSeen = useLifeList()?.has(speciesId) === false;
  if (!isRare && !first && !isWished && !isNeverSeen) return null;

  return (
    <Row wrap gap={4}>
      {isRare && <RarityBadge species={species} />}
      {first === 'life' && <Tag icon="crown" label={t('first.life')} fill="sand" color="amberText" />}
      {first === 'year' && <Tag icon="calendar" label={t('first.year')} fill="mint" color="success" />}
      {isWished && <Tag icon="star" label={t('species:wishBird')} fill="cream" color="amberText" />}
      {isNeverSeen && <Tag icon="sparkle" label={t('species:neverSeen')} color="azureText" />}
    </Row>
  );
}
