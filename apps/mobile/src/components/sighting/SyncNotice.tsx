import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryButton } from '@/components/log/RetryButton';
import { Banner, Card, Text } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { getFailureReason } from '@/lib/outbox-messages';

/** Explains why a sighting has not reached the server. Renders nothing for a synced one. */
export function SyncNotice({ sighting }: { sighting: LocalSighting }) {
  const { t } = useTranslation(['log', 'sighting']);
  if (sighting.syncState === 'synced') return null;
  if (sighting.syncState === 'queued') return <Banner icon="clock" text={t('sighting:detail.queued')} />;
  return (
    <Card style={styles.card}>
      <Text color="danger">{getFailureReason(sighting.errorCode, t)}</Text>
      <RetryButton sighting={sighting} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
