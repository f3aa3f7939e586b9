import { RARE_FROM } from '@kievit/domain';
import type { FeedItem } from '@kievit/domain/feed';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRarityLabel } from '@/components/species/RarityBadge';
import { Row, Tag } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useLifeList } from '@/hooks/useLists';
import { useWishedIds } from '@/hooks/useWishes';
import { rarityFill } from '@/theme';

export type FeedMark = ComponentProps<typeof Tag>;

export function useFeedMarks({ speciesId, first }: FeedItem): FeedMark[] {
  const { t } = useTranslation(['feed', 'species']);
  const species = useSpecies(speciesId);
  const rarityLabel = useRarityLabel(species);
  const isWished = useWishedIds().has(speciesId);
  const isNeverSeen = useLifeList()?.has(speciesId) === false;

  const marks: FeedMark[] = [];
  if (species.rarity >= RARE_FROM.nearby)
    marks.push({ label: rarityLabel, fill: rarityFill(species.rarity) });
  if (first === 'life')
    marks.push({ label: t('first.life'), icon: 'crown', fill: 'sand', color: 'amberText' });
  if (first === 'year')
    marks.push({ label: t('first.year'), icon: 'calendar', fill: 'mint', color: 'success' });
  if (isWished) marks.push({ label: t('species:wishBird'), icon: 'star', fill: 'cream', color: 'amberText' });
  if (isNeverSeen) marks.push({ label: t('species:neverSeen'), icon: 'sparkle', color: 'azureText' });
  return marks;
}

export function FeedMarks({ marks }: { marks: FeedMark[] }) {
  if (marks.length === 0) return null;
  return (
    <Row wrap gap={4}>
      {marks.map((mark) => (
        <Tag key={mark.label} {...mark} />
      ))}
    </Row>
  );
}
