import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text, type IconName } from '@/components/ui';
import { colors, radius, space } from '@/theme';
import { useAnnouncement } from './useAnnouncement';

interface ResultMessageProps {
  icon: IconName;
  title: string;
  text?: string;
}

/** Replaces the candidates. It is more compact than `EmptyState`, so that it fits below the photo on a small phone. */
export function ResultMessage({ icon, title, text, children }: PropsWithChildren<ResultMessageProps>) {
  useAnnouncement(title);
  return (
    <Column align="center" justify="center" gap={10} style={styles.message}>
      <View style={styles.emblem}>
        <Icon name={icon} size={32} color="skyText" fill="haze" />
      </View>
      <Text type="title" role="heading" centered>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="quiet" centered>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignSelf: 'center', maxWidth: 288 },
  emblem: { padding: space.gutter, borderRadius: radius.pill, backgroundColor: colors.mist },
});
