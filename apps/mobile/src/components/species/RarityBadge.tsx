import { isEscape, type SpeciesFacts } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import { rarityFill } from '@/theme';

const LEVELS = ['common', 'fairlyCommon', 'scarce', 'rare', 'veryRare'] as const;

export function RarityBadge({ species }: { species: Pick<SpeciesFacts, 'rarity' | 'status'> }) {
  const { t } = useTranslation('species');
  const level = LEVELS[species.rarity - 1] ?? 'common';
  return (
    <Tag label={isEscape(species) ? t('escape') : t(`rarity.${level}`)} fill={rarityFill(species.rarity)} />
  );
}
