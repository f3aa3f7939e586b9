import type { Sighting } from '@kievit/domain';
import type { Reactions } from '@kievit/domain/feed';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/people/AvatarStack';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useSpecies } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';
import { LikeButton } from './LikeButton';
import { buildReactionsQuery } from './reactions-query';
import { ReactionSheet } from './ReactionSheet';
import { useReactionSheet } from './useReactionSheet';

interface SightingReactionsProps {
  sighting: Sighting;
  /** Opens the comments sheet on mount. */
  showComments?: boolean;
}

const NO_REACTIONS: Reactions = { liked: false, likeCount: 0, commentCount: 0, recentLikers: [] };

/** The like and comment row of the detail screen. Renders nothing for a private or unsynced sighting. */
export function SightingReactions({ sighting, showComments }: SightingReactionsProps) {
  const { t } = useTranslation('reactions');
  const format = useFormat();
  const species = format.species(useSpecies(sighting.speciesId));
  const isShared = sighting.syncState === 'synced' && sighting.visibility !== 'private';
  const { data: reactions } = useQuery({ ...buildReactionsQuery(sighting.id), enabled: isShared });
  const { openSheet, sheetProps } = useReactionSheet(
    showComments ? { sighting, content: 'comments' } : undefined,
  );
  if (!isShared) return null;

  const { recentLikers, ...counts } = reactions ?? NO_REACTIONS;
  return (
    <Row gap={0} align="stretch" style={styles.bar}>
      <Row grow gap={0} style={styles.likes}>
        <LikeButton sighting={sighting} counts={counts} />
        <Touchable
          label={reactions ? t('likes.open', { species, total: counts.likeCount }) : t('likes.title')}
          onPress={() => openSheet({ sighting, content: 'likes' })}
          style={styles.button}
        >
          {recentLikers.length > 0 && <AvatarStack people={recentLikers} size={23} />}
          <Text type="label" style={styles.label}>
            {counts.likeCount > 0 ? format.number(counts.likeCount) : t('likes.title')}
          </Text>
        </Touchable>
      </Row>
      <Touchable
        label={reactions ? t('comments.open', { species, total: counts.commentCount }) : t('comments.title')}
        onPress={() => openSheet({ sighting, content: 'comments' })}
        style={[styles.button, styles.comments]}
      >
        <Icon name="comment" color="quiet" />
        <Text type="label" style={styles.label}>
          {reactions ? t('comments.count', { count: counts.commentCount }) : t('comments.title')}
        </Text>
      </Touchable>
      {sheetProps && <ReactionSheet {...sheetProps} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, borderTopWidth: 1, borderTopColor: colors.hairline },
  likes: { flexGrow: 1.1, paddingHorizontal: 4 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  comments: {
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  label: { flexShrink: 1 },
});
