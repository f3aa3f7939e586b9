import { drawBrandMark, drawWordmark } from '@kievit/artwork';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Artwork, Column, Row, Screen, Text, Touchable } from '@/components/ui';
import { openServerPage } from '@/lib/open-server-page';
import { colors, radius } from '@/theme';

const MARK = drawBrandMark();
const WORDMARK = drawWordmark();

export function SignInFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation('signIn');
  const disc = Math.min(168, useSafeAreaFrame().height * 0.19);
  return (
    <Screen ground="card" wash="mist">
      <Column align="center" justify="center" gap={10} style={styles.brand}>
        <View style={[styles.disc, { width: disc, height: disc }]}>
          <Artwork drawing={MARK} width="74%" />
        </View>
        <View accessible role="img" aria-label="Kievit">
          <Artwork drawing={WORDMARK} width={disc} />
        </View>
        <Text type="section" color="skyText" centered>
          {t('tagline')}
        </Text>
      </Column>
      <Column gap={12} style={styles.form}>
        {children}
      </Column>
      <Row justify="center" gap={16} style={styles.legal}>
        {(['privacy', 'terms'] as const).map((page) => (
          <Touchable
            key={page}
            role="link"
            label={t(page)}
            onPress={() => openServerPage(page)}
            style={styles.link}
          >
            <Text type="caption" color="quiet" centered style={styles.underlined}>
              {t(page)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingTop: 20 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.sky,
  },
  form: { paddingHorizontal: 8 },
  legal: { marginVertical: -12 },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
