import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen, Text } from '@/components/ui';
import { space } from '@/theme';

interface WelcomeFrameProps {
  artwork: ReactNode;
  title: string;
  buttons: ReactNode;
}

/** One question per page. */
export function WelcomeFrame({ artwork, title, buttons, children }: PropsWithChildren<WelcomeFrameProps>) {
  return (
    <Screen
      ground="card"
      wash="haze"
      footer={
        <Column gap={4} style={styles.inset}>
          {buttons}
        </Column>
      }
    >
      <Column gap={18} justify="center" style={[styles.page, styles.inset]}>
        {artwork}
        <Text type="hero" role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.gutter },
  inset: { paddingHorizontal: space.margin - space.gutter },
  title: { marginTop: space.grid },
});
