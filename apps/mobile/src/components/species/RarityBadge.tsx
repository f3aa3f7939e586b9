import { isEscape, type SpeciesFacts } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { rarityFill } from '@/theme';

const LEVELS = ['common', 'fairlyCommon', 'scarce', 'rare', 'veryRare'] as const;

type Rated = Pick<SpeciesFacts, 'rarity' | 'status'>;

export function useRarityLabel(species: Rated): string {
  const { t } = useTranslation('species');
  return isEscape(species) ? t('escape') : t(`rarity.${LEVELS[species.rarity - 1] ?? 'common'}`);
}

export function RarityBadge({ species }: { species: Rated }) {
  const label = useRarityLabel(species);
  return <Tag label={label} fill={rarityFill(species.rarity)} />;
}
