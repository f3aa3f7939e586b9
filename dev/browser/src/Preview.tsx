import { useFonts } from 'expo-font';
import { useRef, type CSSProperties } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column, Text, Wash } from '@/components/ui';
import { i18n } from '@/locales';
import { colors, shadows, space } from '@/theme';
import { FONT_FILES } from '@/theme/font-files';
import { DemoLogins } from './panel/DemoLogins';
import { LatestMail } from './panel/LatestMail';
import { PositionPicker } from './panel/PositionPicker';

const panelI18n = i18n.cloneInstance({ lng: 'en' });

const FRAME_STYLE: CSSProperties = {
  position: 'relative',
  flex: 'none',
  width: 390,
  height: 'min(844px, 100vh - 44px)',
  border: `8px solid ${colors.ink}`,
  borderRadius: 34,
  background: colors.page,
  boxShadow: shadows.floating,
};

/** The wide-window page: the app in a phone-sized frame, with the dev panel beside it. */
export function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useFonts(FONT_FILES);
  return (
    <I18nextProvider i18n={panelI18n}>
      <View style={styles.page}>
        <Wash tint="mist" height={620} />
        <iframe ref={frameRef} title="Kievit" src={window.location.href} style={FRAME_STYLE} />
        <ScrollView
          role="complementary"
          aria-label="Dev panel"
          style={styles.panel}
          contentContainerStyle={styles.cards}
        >
          <Column style={styles.heading}>
            <Text type="title" role="heading">
              Kievit preview
            </Text>
            <Text type="secondary" color="quiet">
              This panel is dev tooling, not part of the app.
            </Text>
          </Column>
          <DemoLogins onSignedIn={() => frameRef.current?.contentWindow?.location.replace('/')} />
          <LatestMail />
          <PositionPicker onRestartNeeded={() => frameRef.current?.contentWindow?.location.reload()} />
        </ScrollView>
      </View>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    paddingHorizontal: space.gutter,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  panel: { maxWidth: 360, maxHeight: '100%' },
  cards: { gap: 12, paddingVertical: space.gutter },
  heading: { paddingHorizontal: space.card },
});
