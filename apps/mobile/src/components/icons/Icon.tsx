import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '@/theme';
import { ICONS, type IconName } from './paths';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Fills the icon's body, for an active or chosen state. */
  fill?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'ink', fill }: IconProps) {
  const [body, lines] = ICONS[name];
  const pen = {
    stroke: colors[color],
    strokeWidth: size < 18 ? 2.2 : 1.8,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {body !== '' && <Path d={body} fill={fill ? colors[fill] : 'none'} {...pen} />}
        {lines !== '' && <Path d={lines} fill="none" {...pen} />}
      </Svg>
    </View>
  );
});
