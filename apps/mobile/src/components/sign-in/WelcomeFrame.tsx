import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen, Text } from '@/components/ui';

interface WelcomeFrameProps {
  emblem: ReactNode;
  title: string;
  buttons: ReactNode;
}

/** One question per page. */
export function WelcomeFrame({ emblem, title, buttons, children }: PropsWithChildren<WelcomeFrameProps>) {
  return (
    <Screen ground="card" wash="haze" footer={buttons}>
      <Column gap={18} justify="center" style={styles.page}>
        {emblem}
        <Text type="hero" role="heading">
          {title}
        </Text>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, paddingHorizontal: 8, paddingTop: 24 } });
