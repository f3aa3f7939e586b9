import type { Passkey } from '@kievit/domain/passkeys';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, IconTile, Row, Text } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { deletePasskey } from '@/services/api/passkeys';
import { ask, showToast } from '@/stores/overlays';
import { refreshPasskeys } from './passkeys-query';

export function PasskeyRow({ passkey: { id, providerName, createdAt, lastUsedAt } }: { passkey: Passkey }) {
  const { t } = useTranslation('passkeys');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const removal = useMutation({
    mutationFn: () => deletePasskey(id),
    onSuccess: () => showToast({ text: t('removed') }),
    onSettled: () => void refreshPasskeys(),
  });
  const name = providerName ? t('nameWithProvider', { provider: providerName }) : t('name');

  async function handleRemovePress() {
    const isConfirmed = await ask({
      title: t('removeTitle'),
      text: t('removeText'),
      confirm: t('remove'),
      icon: 'key',
      destructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Row gap={12} style={styles.row}>
      <IconTile icon="key" />
      <Column grow gap={2}>
        <Text type="strong">{name}</Text>
        <Text type="secondary" color="quiet">
          {t('addedOn', { date: format.shortDate(createdAt), time: format.time(createdAt) })}
        </Text>
        <Text type="secondary" color="quiet">
          {lastUsedAt ? t('lastUsed', { age: format.age(lastUsedAt, nowMs) }) : t('neverUsed')}
        </Text>
      </Column>
      <IconButton
        icon="trash"
        look="bare"
        color="danger"
        label={t('removeLabel', { name })}
        disabled={removal.isPending || removal.isSuccess}
        onPress={handleRemovePress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
