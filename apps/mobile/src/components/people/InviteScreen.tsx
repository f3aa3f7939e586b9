import { appPaths } from '@kievit/domain';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, Screen, Text } from '@/components/ui';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useMe } from '@/hooks/useMe';
import { serverUrl } from '@/services/api/client';
import { showToast } from '@/stores/overlays';
import { colors, shadows, space } from '@/theme';
import { Avatar } from './Avatar';

const MAX_QR_CODE_SIZE = 200;
/** Keeps the card above the footer on a short screen. */
const QR_CODE_HEIGHT_FRACTION = 0.24;
const AVATAR_SIZE = 72;

export function InviteScreen() {
  const { t } = useTranslation('people');
  const me = useMe();
  const hasAvatar = !useIsShortScreen();
  const qrCodeSize = Math.min(MAX_QR_CODE_SIZE, useWindowDimensions().height * QR_CODE_HEIGHT_FRACTION);
  const inviteUrl = serverUrl(appPaths.invite(me.id));
  // The URL is part of `message`, because Android ignores Share's `url` field.
  const shareMutation = useMutation({
    mutationFn: () => Share.share({ message: t('invite.message', { url: inviteUrl }) }),
  });
  const copyMutation = useMutation({
    mutationFn: () => setStringAsync(inviteUrl),
    onSuccess: () => showToast({ text: t('invite.copied') }),
  });

  return (
    <Screen
      title={t('invite.title')}
      wash="sand"
      footer={
        <>
          <Button icon="share" label={t('invite.share')} onPress={shareMutation.mutate} />
          <Button look="link" icon="copy" label={t('invite.copy')} onPress={copyMutation.mutate} />
        </>
      }
    >
      <View style={styles.content}>
        <Card style={[styles.card, hasAvatar && styles.cardWithAvatar]}>
          {hasAvatar && <Avatar person={me} size={AVATAR_SIZE} style={styles.avatar} />}
          <Text type="title" color="azureText" centered>
            {me.displayName}
          </Text>
          <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
            <QRCode value={inviteUrl} size={qrCodeSize} color={colors.ink} backgroundColor={colors.card} />
          </View>
          <Text type="note" centered>
            {t('invite.text')}
          </Text>
        </Card>
        <Text type="secondary" color="quiet" centered>
          {t('invite.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingHorizontal: 12 },
  card: { alignItems: 'center', gap: 4, paddingBottom: space.margin, boxShadow: shadows.card },
  cardWithAvatar: { marginTop: AVATAR_SIZE / 2, paddingTop: 0 },
  avatar: { marginTop: -AVATAR_SIZE / 2, borderWidth: 4, borderColor: colors.card },
  // Scanners need a blank margin of four modules around the code.
  qrCode: { padding: 16 },
});
