import { View, type ViewProps, type ViewStyle } from 'react-native';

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
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({ gap = 8, align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
