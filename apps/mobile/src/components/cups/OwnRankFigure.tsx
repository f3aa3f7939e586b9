import type { CupSummary } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Text } from '@/components/ui';

/** The viewer's rank above the member count. Renders nothing for an invitation or an upcoming cup. */
export function OwnRankFigure({ cup, textType }: { cup: CupSummary; textType: 'figure' | 'total' }) {
  const { t } = useTranslation('cups');
  if (!cup.ownResult || cup.status === 'upcoming') return null;
  const { rank, score } = cup.ownResult;
  return (
    <Column align="center">
      {rank === 1 && score > 0 && <Icon name="crown" size={18} color="amberText" fill="amber" />}
      <Text type={textType} color="azureText">
        #{rank}
      </Text>
      <Text type="caption" color="quiet">
        {t('ofTotal', { total: cup.memberCount })}
      </Text>
    </Column>
  );
}
