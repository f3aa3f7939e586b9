import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Icon, IconTile, Row, Screen, ScreenIntro, Tag, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { shareExport } from '@/services/api/exports';
import { useUnsentCount } from '@/services/outbox';
import { showToast } from '@/stores/overlays';
import { space } from '@/theme';

const EXPORT_OPTIONS = [
  { format: 'csv', icon: 'notebook', iconFill: 'mist', buttonLook: 'main' },
  { format: 'zip', icon: 'download', iconFill: 'sand', buttonLook: 'soft' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation('exports');
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const mutation = useMutation({
    mutationFn: shareExport,
    meta: { showsOwnError: true },
    onError: () => showToast({ text: t('failed'), tone: 'error' }),
  });
  const pendingFormat = mutation.isPending ? mutation.variables : undefined;

  return (
    <Screen title={t('title')} wash="mist">
      <ScreenIntro title={t('hero.title')} text={t('hero.text')} />
      {!isOnline && <Banner icon="offline" text={t('offline')} />}
      {unsentCount > 0 && <Banner icon="clock" text={t('unsent', { count: unsentCount })} />}
      {EXPORT_OPTIONS.map(({ format, icon, iconFill, buttonLook }) => (
        <Card key={format} style={styles.card}>
          <Row gap={12}>
            <IconTile icon={icon} fill={iconFill} />
            <Text type="section" role="heading" style={styles.flexibleText}>
              {t(`${format}.title`)}
            </Text>
            <Tag label={format.toUpperCase()} />
          </Row>
          <Text color="quiet">{t(`${format}.text`)}</Text>
          <Button
            small
            look={buttonLook}
            icon="share"
            label={format === pendingFormat ? t('preparing') : t(`${format}.action`)}
            busy={format === pendingFormat}
            disabled={!isOnline || mutation.isPending}
            onPress={() => mutation.mutate(format)}
          />
        </Card>
      ))}
      <Row gap={10} style={styles.privacyNote}>
        <Icon name="lock" size={18} color="quiet" />
        <Text type="secondary" color="quiet" style={styles.flexibleText}>
          {t('privacy')}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  flexibleText: { flex: 1 },
  privacyNote: { paddingHorizontal: space.margin - space.gutter },
});
