import type { Drawing } from '@kievit/artwork';
import { memo, useId } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

interface ArtworkProps {
  drawing: Drawing;
  width: DimensionValue;
  /** Follows from the width unless given. */
  height?: DimensionValue;
}

/** Draws one of Kievit's own vector pictures, as decoration. */
export const Artwork = memo(function Artwork({ drawing, width, height }: ArtworkProps) {
  const id = useId().replace(/\W/g, '');
  return (
    <View
      aria-hidden
      style={
        height === undefined ? { width, aspectRatio: drawing.width / drawing.height } : { width, height }
      }
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        <Defs>
          {drawing.layers.map(
            ({ clip }, layer) =>
              clip && (
                <ClipPath key={layer} id={`${id}-${layer}`}>
                  <Path d={clip} />
                </ClipPath>
              ),
          )}
        </Defs>
        {drawing.layers.map(({ clip, shapes }, layer) => (
          <G
            key={layer}
            clipPath={clip && `url(#${id}-${layer})`}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {shapes.map((shape, index) => (
              <Path key={index} {...shape} fill={shape.fill ?? 'none'} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});
