import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column, Header, IconButton } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { colors, space } from '@/theme';

/** Below this scroll offset the back button lies on the picture, also on the lowest one, a panorama. */
const HEADER_SCROLL_OFFSET = 80;
const BACK_BUTTON_INSET = space.grid + 12;

/** Content that starts with a picture. The back button floats over it, and moves into a header on scroll. */
export function HeroScrollView({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const [hasHeader, setHasHeader] = useState(false);
  return (
    <Column grow>
      {hasHeader ? (
        <View style={styles.header}>
          <Header title={title} />
        </View>
      ) : (
        <IconButton
          icon="back"
          look="floating"
          label={t('back')}
          onPress={goBack}
          style={styles.backButton}
        />
      )}
      <ScrollView
        // Taps in the comment sheet, which is a descendant, must not just dismiss the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setHasHeader(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, backgroundColor: colors.page },
  backButton: { position: 'absolute', top: BACK_BUTTON_INSET, left: BACK_BUTTON_INSET, zIndex: 1 },
});
