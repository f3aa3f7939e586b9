import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { space } from '@/theme';

export function ScreenIntro({ title, text }: { title: string; text: string }) {
  return (
    <Column gap={4} style={styles.intro}>
      <Text type="hero" role="heading">
        {title}
      </Text>
      <Text color="quiet">{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { padding: space.margin - space.gutter } });
