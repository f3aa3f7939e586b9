import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, radius, shadows } from '@/theme';
import { estimateCalloutSize, type CalloutText } from './pin-layout';

// A marker has a fixed size, so its text cannot scale. The list shows the same text at the system's size.
const SINGLE_LINE = { numberOfLines: 1, allowFontScaling: false, centered: true };

export function PinCallout({ text }: { text: CalloutText }) {
  return (
    <View style={[styles.bubble, { maxWidth: estimateCalloutSize(text).width }]}>
      <View style={styles.tail} />
      <Text type="bird" style={styles.title} {...SINGLE_LINE}>
        {text.title}
      </Text>
      {text.details.map((line) => (
        <Text key={line} type="caption" color="quiet" style={styles.detail} {...SINGLE_LINE}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginBottom: 9,
    paddingHorizontal: 11,
    paddingTop: 6,
    paddingBottom: 8,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tail: {
    position: 'absolute',
    bottom: -5,
    alignSelf: 'center',
    width: 12,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  title: { fontSize: 14, lineHeight: 18 },
  detail: { fontSize: 11, lineHeight: 15 },
});
