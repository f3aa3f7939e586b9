import type { Sighting } from '@kievit/domain';
import type { ReactionCounts } from '@kievit/domain/feed';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { durations } from '@/theme';
import { useToggleLike } from './useToggleLike';

const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: durations.toggle / 2 };

export function LikeButton({ sighting, counts }: { sighting: Sighting; counts: ReactionCounts }) {
  const { t } = useTranslation('reactions');
  const speciesName = useFormat().species(useSpecies(sighting.speciesId));
  const toggleLike = useToggleLike();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { liked, likeCount, commentCount } = counts;

  function handlePress() {
    toggleLike({ sightingId: sighting.id, previousCounts: { liked, likeCount, commentCount } });
    if (liked) return;
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    void selectionAsync();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={liked}
      label={t('like', { species: speciesName })}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={pulseStyle}>
        <Icon name="heart" color={liked ? 'heartText' : 'quiet'} fill={liked ? 'heart' : undefined} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
