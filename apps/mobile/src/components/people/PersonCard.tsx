import { appPaths } from '@kievit/domain';
import type { RelatedPerson } from '@kievit/domain/people';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card, Row, Touchable } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { formatMutualFriends } from './mutual-friends-text';
import { PersonSummary } from './PersonRow';
import { RelationshipAction } from './RelationshipAction';

/** A search result, suggestion or friend request. It includes the gap to the next card. */
export function PersonCard({ person, requestSentAt }: { person: RelatedPerson; requestSentAt?: string }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const mutualFriendsText = formatMutualFriends(person, t);
  const detail = requestSentAt
    ? `${format.age(requestSentAt, nowMs)} · ${mutualFriendsText}`
    : mutualFriendsText;
  // Accept and Decline do not fit beside a name on a small phone.
  const hasActionRow = person.relationship.status === 'incoming';

  function openProfile() {
    Keyboard.dismiss();
    router.push(appPaths.person(person.id));
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          label={person.displayName}
          accessibilityHint={detail}
          onPress={openProfile}
          style={styles.person}
        >
          <PersonSummary person={person} detail={detail} />
        </Touchable>
        {!hasActionRow && (
          <View style={styles.action}>
            <RelationshipAction person={person} isCompact />
          </View>
        )}
      </Row>
      {hasActionRow && <RelationshipAction person={person} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: space.gap, padding: 12 },
  person: { flex: 1, flexDirection: 'row' },
  action: { maxWidth: '42%' },
});
