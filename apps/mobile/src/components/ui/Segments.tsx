import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs within a screen. */
export function Segments<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            label={option.label}
            onPress={() => {
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text type="label" color={selected ? 'ink' : 'quiet'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, borderRadius: radius.pill },
  selected: { backgroundColor: colors.sky },
});
