import { formatNotification, type InboxEntry, type NotificationKind } from '@kievit/domain/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, Icon, Row, Tag, Text, Touchable, type IconName } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space, type ColorName } from '@/theme';

const PICTURE_SIZE = 56;

const KIND_TAGS: Record<NotificationKind, { icon: IconName; fill: ColorName }> = {
  wish: { icon: 'star', fill: 'amber' },
  rareNearby: { icon: 'radar', fill: 'orange' },
  friendRequest: { icon: 'addPerson', fill: 'sky' },
  friendAccepted: { icon: 'friends', fill: 'mint' },
  like: { icon: 'heart', fill: 'blush' },
  comment: { icon: 'comment', fill: 'mist' },
  friendLifer: { icon: 'crown', fill: 'sand' },
  friendRarity: { icon: 'binoculars', fill: 'sand' },
  cupInvite: { icon: 'trophy', fill: 'sky' },
  cupFinished: { icon: 'crown', fill: 'sand' },
};

/** The bird if the entry is about one, with the person in its corner; otherwise the person or a trophy. */
function EntryPicture({ entry }: { entry: InboxEntry }) {
  const catalogue = useCatalogue();
  const [actor] = entry.actors;
  if (entry.speciesId) {
    return (
      <View>
        <SpeciesPicture species={catalogue.get(entry.speciesId)} size={PICTURE_SIZE} style={styles.species} />
        {actor && <Avatar person={actor} size={28} style={styles.cornerAvatar} />}
      </View>
    );
  }
  if (actor) return <Avatar person={actor} size={PICTURE_SIZE} />;
  return (
    <View style={styles.trophy}>
      <Icon name="trophy" size={28} color="amberText" fill="amber" />
    </View>
  );
}

export function InboxRow({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation('inbox');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const { label, title, detail } = formatNotification(entry, format.language);
  const age = format.age(entry.createdAt, nowMs);
  return (
    <Touchable
      label={[!entry.isRead && t('unread'), title, detail, age].filter(Boolean).join(', ')}
      onPress={() => router.push(entry.url)}
      style={[styles.row, !entry.isRead && styles.unreadRow]}
    >
      <EntryPicture entry={entry} />
      <Column grow gap={4}>
        <Row gap={4}>
          <Row grow wrap style={styles.heading}>
            <Tag label={label} {...KIND_TAGS[entry.kind]} />
            <Text type="caption" color="quiet">
              {age}
            </Text>
          </Row>
          {!entry.isRead && <View style={styles.unreadDot} />}
          <Icon name="forward" size={16} color="quiet" />
        </Row>
        <Text type="strong">{title}</Text>
        <Text type="secondary" color="quiet" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.gutter,
    paddingVertical: 13,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  heading: { rowGap: 2 },
  unreadRow: { backgroundColor: colors.haze },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.heartText,
  },
  species: { borderWidth: 1, borderColor: colors.hairline },
  cornerAvatar: { position: 'absolute', right: -6, bottom: -6, borderWidth: 2, borderColor: colors.card },
  trophy: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sand,
  },
});
