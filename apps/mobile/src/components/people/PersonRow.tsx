import type { Person } from '@kievit/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text, Touchable, type TouchableProps } from '@/components/ui';
import { colors, radius, space } from '@/theme';
import { MemberAvatar } from './AvatarStack';

interface PersonSummaryProps {
  /** Null for a cup member whom the viewer may not see. */
  person: Person | null;
  /** Defaults to the display name of `person`. */
  name?: string;
  detail?: string;
  /** Replaces the avatar of `person`. */
  picture?: ReactNode;
  end?: ReactNode;
}

const AVATAR_SIZE = 40;

/** The avatar, name and detail line of a person in any list. It fills the remaining width of a row. */
export function PersonSummary({ person, name, detail, picture, end }: PersonSummaryProps) {
  return (
    <Row grow gap={10}>
      <View style={styles.picture}>{picture ?? <MemberAvatar person={person} size={AVATAR_SIZE} />}</View>
      <Column grow gap={1}>
        <Text type="strong" numberOfLines={2}>
          {name ?? person?.displayName}
        </Text>
        {detail !== undefined && (
          <Text type="secondary" color="quiet" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Column>
      {end}
    </Row>
  );
}

/** A `PersonSummary` on a card. It includes the gap to the next row. */
export function PersonRow(summary: PersonSummaryProps) {
  return (
    <View style={styles.card}>
      <PersonSummary {...summary} />
    </View>
  );
}

type PressablePersonRowProps = Omit<PersonSummaryProps, 'name'> & Omit<TouchableProps, 'children' | 'style'>;

/** A `PersonRow` that is one control. `label` is displayed as the name. */
export function PressablePersonRow({ person, detail, picture, end, ...touchable }: PressablePersonRowProps) {
  return (
    <Touchable accessibilityHint={detail} style={styles.card} {...touchable}>
      <PersonSummary person={person} name={touchable.label} detail={detail} picture={picture} end={end} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { width: AVATAR_SIZE, height: AVATAR_SIZE, alignItems: 'center', justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    marginBottom: space.gap,
    paddingLeft: 12,
    paddingRight: space.card,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
