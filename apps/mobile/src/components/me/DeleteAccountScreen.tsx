import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Column,
  IconTile,
  Row,
  RowsCard,
  Screen,
  ScreenIntro,
  Text,
  type IconName,
} from '@/components/ui';
import { useCurrentYear } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useStats } from '@/hooks/useStats';
import { deleteAccount } from '@/services/account-deletion';
import { ask, showToast } from '@/stores/overlays';

function DeletedDataRow({ icon, label, detail }: { icon: IconName; label: string; detail?: string }) {
  return (
    <Row gap={12} style={styles.row}>
      <IconTile icon={icon} fill="blush" color="danger" />
      <Column grow gap={2}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text type="secondary" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('me');
  const format = useFormat();
  const user = useMe();
  const sightingCount = useStats(useCurrentYear()).data?.sightingCount;
  const deletion = useMutation({
    mutationFn: () => deleteAccount(user.id),
    onSuccess: () => showToast({ text: t('deletion.done') }),
  });

  async function handleDeletePress() {
    const isConfirmed = await ask({
      title: t('deletion.confirmTitle'),
      text: t('deletion.confirmText', { email: user.email }),
      confirm: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('menu.deleteAccount')}
      footer={
        <Button
          look="danger"
          label={t('deletion.submit')}
          busy={deletion.isPending}
          onPress={handleDeletePress}
        />
      }
    >
      <ScreenIntro title={t('deletion.heading')} text={t('deletion.text')} />
      <Banner
        icon="share"
        text={t('deletion.exportText')}
        action={{ label: t('deletion.exportFirst'), onPress: () => router.push('/export') }}
      />
      <RowsCard>
        <DeletedDataRow
          icon="notebook"
          label={t('deletion.sightings')}
          detail={
            sightingCount
              ? t('deletion.sightingCount', { count: sightingCount, total: format.number(sightingCount) })
              : undefined
          }
        />
        <DeletedDataRow icon="friends" label={t('deletion.social')} />
        <DeletedDataRow icon="person" label={t('deletion.profile')} />
      </RowsCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
