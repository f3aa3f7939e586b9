import type { ImportBatch } from '@kievit/domain/imports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { useUndoImport } from './useUndoImport';

export function BatchCard({ batch }: { batch: ImportBatch }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { confirmUndo, isUndoing } = useUndoImport(batch);
  const sourceName = t(`sources.${batch.sourceKind}.name`);
  const name = batch.fileName || sourceName;
  const status = batch.undoneAt ? t('history.undone') : t('history.imported', { count: batch.imported });
  const origin = `${sourceName} · ${format.day(batch.createdAt)}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${status}`}
        accessibilityHint={origin}
        onPress={() => router.navigate(`/imports/${batch.id}`)}
        style={styles.link}
      >
        <Column grow gap={2}>
          <Text type="strong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text type="secondary" color="quiet">
            {origin}
          </Text>
          <Text type="label" color={batch.undoneAt ? 'quiet' : 'azureText'}>
            {status}
          </Text>
        </Column>
        {!batch.canUndo && <Icon name="forward" size={18} color="quiet" />}
      </Touchable>
      {batch.canUndo && (
        <Button
          small
          look="soft"
          label={t('history.undo')}
          aria-label={t('history.undoLabel', { name })}
          busy={isUndoing}
          onPress={confirmUndo}
          style={styles.undoButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: space.gap, paddingVertical: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: space.card },
  undoButton: { maxWidth: '50%' },
});
