import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export interface WashProps {
  tint: 'mist' | 'sand' | 'haze';
  ground?: 'page' | 'card';
  height?: number;
}

/** The soft colour behind the top of a screen. Put it first, under the content. */
export function Wash({ tint, ground = 'page', height = 340 }: WashProps) {
  return (
    <LinearGradient
      colors={[colors[tint], colors[ground]]}
      start={{ x: 0.9, y: 0.15 }}
      end={{ x: 0, y: 1.2 }}
      style={[styles.wash, { height }]}
    >
      <LinearGradient
        colors={[ground === 'page' ? colors.clearPage : colors.clearCard, colors[ground]]}
        locations={[0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
