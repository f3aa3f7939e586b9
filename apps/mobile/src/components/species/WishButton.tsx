import type { SpeciesFacts } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSetWish, useWishedIds } from '@/hooks/useWishes';

type WishButtonProps = { species: SpeciesFacts } & Pick<IconButtonProps, 'look' | 'size' | 'style'>;

export function WishButton({ species, look = 'bare', ...rest }: WishButtonProps) {
  const { t } = useTranslation('species');
  const format = useFormat();
  const wished = useWishedIds().has(species.id);
  const setWish = useSetWish();
  return (
    <IconButton
      role="checkbox"
      aria-checked={wished}
      label={t('wishFor', { name: format.species(species) })}
      icon="star"
      look={look}
      color={wished ? 'amberText' : 'quiet'}
      fill={wished ? 'amber' : undefined}
      onPress={() => {
        setWish({ speciesId: species.id, wished: !wished });
      }}
      {...rest}
    />
  );
}
