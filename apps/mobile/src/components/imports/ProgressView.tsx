import { StyleSheet, View } from 'react-native';
import { Column, Loader, Text } from '@/components/ui';
import { colors, radius, space } from '@/theme';

interface ProgressViewProps {
  title: string;
  detail: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressView({ title, detail, progress }: ProgressViewProps) {
  const percentage = Math.round(progress * 100);
  return (
    <Column align="center" justify="center" gap={12} style={styles.container}>
      <View aria-hidden>
        <Loader />
      </View>
      <Text type="title" role="heading" aria-live="polite" centered>
        {title}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.indicator, { width: `${percentage}%` }]} />
      </View>
      <Text type="secondary" color="quiet" centered>
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: space.margin, paddingBottom: 80 },
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.mist,
    overflow: 'hidden',
  },
  indicator: { height: 8, borderRadius: radius.pill, backgroundColor: colors.azureText },
});
