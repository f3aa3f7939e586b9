import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type ColorName, type TypeName } from '@/theme';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

/** Large type grows less with the system's text size than small type does. */
const getMaxFontScale = (type: TypeName) => (typeScale[type].fontSize > 20 ? 1.3 : 2);

const LIVE_REGIONS = { off: 'none', polite: 'polite', assertive: 'assertive' } as const;

export function Text({ type = 'body', color = 'ink', centered, style, ...rest }: TextProps) {
  const liveMode = rest['aria-live'];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(type)}
      // Unlike View, Text does not map aria-live to this Android prop.
      accessibilityLiveRegion={liveMode && LIVE_REGIONS[liveMode]}
      style={[
        typeStyles[type],
        colorStyles[color],
        centered && styles.centered,
        style,
        // When pixel rounding makes a fixed lineHeight exceed the frame, iOS shrinks the font to 4 points.
        rest.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...rest}
    />
  );
}

const typeStyles = StyleSheet.create(typeScale);
const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
