import type { Person } from '@kievit/domain';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '@/components/ui';
import { colors, radius } from '@/theme';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;
const OVERLAP_RATIO = 0.3;

/** `person` is null for a cup member whom the viewer may not see. */
export function MemberAvatar({ person, size }: { person: Person | null; size: number }) {
  if (person) return <Avatar person={person} size={size} />;
  return (
    <View style={[styles.anonymous, { width: size, height: size }]}>
      <Icon name="person" size={size * 0.55} color="quiet" />
    </View>
  );
}

/** Overlapping avatars of the first three `people`. */
export function AvatarStack({ people, size }: { people: (Person | null)[]; size: number }) {
  return (
    <Row gap={0}>
      {people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
        <View key={index} style={[styles.ring, index > 0 && { marginLeft: -size * OVERLAP_RATIO }]}>
          <MemberAvatar person={person} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  anonymous: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  ring: { borderWidth: 1.5, borderColor: colors.card, borderRadius: radius.pill },
});
