import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave, and lets long text inside wrap or shorten. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { gap, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
