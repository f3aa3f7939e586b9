import type { Sighting } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Tag, Text } from '@/components/ui';

export function SyncBadge({ state }: { state: Sighting['syncState'] }) {
  const { t } = useTranslation('log');
  if (state === 'queued') return <Tag label={t('sync.queued')} icon="clock" fill="sand" color="amberText" />;
  if (state === 'failed') return <Tag label={t('sync.failed')} icon="warning" fill="blush" color="danger" />;
  // Nearly every sighting is synced, so this state has no fill.
  return (
    <Row gap={3}>
      <Icon name="synced" size={14} color="success" />
      <Text type="caption" color="quiet">
        {t('sync.synced')}
      </Text>
    </Row>
  );
}
