import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { Banner, Button, Card, List, Sheet, Text } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { getFailureReason, showStorageError } from '@/lib/outbox-messages';
import { useOutbox, useOutboxEntries, type OutboxEntry } from '@/services/outbox';
import { space } from '@/theme';
import { RetryButton } from './RetryButton';

function FailedEntryCard({ entry, onPress }: { entry: OutboxEntry; onPress: () => void }) {
  const { t } = useTranslation('log');
  const format = useFormat();
  const { sighting, operation, errorCode } = entry;
  const species = useSpecies(sighting.speciesId);
  return (
    <Card style={styles.card}>
      <SpeciesRow species={species} detail={format.day(sighting.observedAt)} onPress={onPress} />
      <Text type="secondary" color="danger">
        {operation === 'delete' ? t('outbox.deleteFailed') : getFailureReason(errorCode, t)}
      </Text>
      <RetryButton sighting={sighting} />
    </Card>
  );
}

/** Gives access to every failed entry, including deletes and sightings far down the log. */
export function FailedEntriesBanner() {
  const { t } = useTranslation('log');
  const outbox = useOutbox();
  const failedEntries = useOutboxEntries().filter(({ status }) => status === 'failed');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = failedEntries.length;
  if (count === 0 && isSheetOpen) setIsSheetOpen(false);

  const retryAllEntries = () =>
    Promise.all(failedEntries.map(({ sighting }) => outbox.retryEntry(sighting.id))).catch(showStorageError);

  function openSighting({ sighting }: OutboxEntry): void {
    setIsSheetOpen(false);
    router.push(appPaths.sighting(sighting.id));
  }

  return (
    <>
      {count > 0 && (
        <Banner
          icon="warning"
          text={t('outbox.failed', { count })}
          action={{ label: t('outbox.review'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('outbox.title')}
        count={count}
        height={0.64}
      >
        <List
          data={failedEntries}
          keyExtractor={({ sighting }) => sighting.id}
          renderItem={({ item }) => <FailedEntryCard entry={item} onPress={() => openSighting(item)} />}
          contentContainerStyle={styles.list}
        />
        {count > 1 && (
          <Button
            icon="refresh"
            label={t('outbox.retryAll')}
            onPress={retryAllEntries}
            style={styles.retryAll}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  card: { gap: 8, marginBottom: space.gap, paddingTop: 6 },
  retryAll: { margin: space.gutter },
});
