import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type ColorName, type TypeName } from '@/theme';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

/** Large type grows less with the system's text size than small type does. */
const largestScale = (type: TypeName) => (typeScale[type].fontSize > 20 ? 1.3 : 2);

export function Text({ type = 'body', color = 'ink', centered, style, ...rest }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(type)}
      style={[typeScale[type], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
