import type { FeedItem } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LikeButton } from '@/components/reactions/LikeButton';
import type { OpenReactionSheet } from '@/components/reactions/useReactionSheet';
import { Button, Icon, Row, Text, Touchable } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';
import { space } from '@/theme';
import { useSightingTexts } from './useSightingTexts';

export function FeedCardActions({ item, onOpenSheet }: { item: FeedItem; onOpenSheet: OpenReactionSheet }) {
  const { t } = useTranslation(['feed', 'reactions']);
  const species = useSightingTexts(item).speciesName;
  const { likeCount, commentCount } = item;

  return (
    <Row wrap gap={0} style={styles.actions}>
      <LikeButton sighting={item} counts={item} />
      {likeCount > 0 && (
        <Touchable
          label={t('reactions:likes.open', { species, total: likeCount })}
          onPress={() => onOpenSheet({ sighting: item, content: 'likes' })}
          style={[styles.counter, styles.likeCount]}
        >
          <Text type="label">{t('reactions:likes.count', { count: likeCount })}</Text>
        </Touchable>
      )}
      <Touchable
        label={t('reactions:comments.open', { species, total: commentCount })}
        onPress={() => onOpenSheet({ sighting: item, content: 'comments' })}
        style={styles.counter}
      >
        <Icon name="comment" color="quiet" />
        {commentCount > 0 && <Text type="label">{commentCount}</Text>}
      </Touchable>
      <Button
        look="link"
        icon="plus"
        label={t('seenItToo')}
        aria-label={t('seenItTooFor', { species })}
        onPress={() => openSightingForm({ speciesId: item.speciesId })}
        style={styles.seenItToo}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: 4, paddingRight: space.gap, paddingVertical: 2 },
  likeCount: { paddingLeft: 0, paddingRight: space.grid },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.grid },
  seenItToo: { marginLeft: 'auto' },
});
