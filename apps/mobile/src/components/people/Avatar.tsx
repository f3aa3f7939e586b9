import type { Person } from '@kievit/domain';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui';
import { photoSource } from '@/services/api/photos';
import { avatarFills, radius } from '@/theme';

interface AvatarProps {
  person: Pick<Person, 'id' | 'avatarId'> & { displayName: string | null };
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A person's photo, or their initial on a colour that is always theirs. */
export function Avatar({ person: { id, avatarId, displayName }, size = 40, style }: AvatarProps) {
  const source = useMemo(() => (avatarId ? photoSource(avatarId, 'small') : null), [avatarId]);
  const backgroundColor = avatarFills[parseInt(id.slice(0, 4), 16) % avatarFills.length];
  const [initial = '?'] = displayName ?? '';
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }, style]}>
      <Text type="bird" allowFontScaling={false} style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}>
        {initial.toUpperCase()}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={avatarId}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.pill },
});
