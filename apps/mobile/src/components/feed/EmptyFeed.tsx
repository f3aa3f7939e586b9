import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FindFriendsPrompt } from '@/components/people/FindFriendsPrompt';
import { SpeciesFan } from '@/components/species/SpeciesFan';
import { Button, EmptyState } from '@/components/ui';
import { space } from '@/theme';
import type { FeedSelection } from './feed-query';

interface EmptyFeedProps extends FeedSelection {
  hasFriends: boolean;
  onReset: () => void;
}

const FAN_SPECIES_IDS = ['luscinia-svecica', 'alcedo-atthis', 'vanellus-vanellus'] as const;

export function EmptyFeed({ filter, friendId, hasFriends, onReset }: EmptyFeedProps) {
  const { t } = useTranslation('feed');

  if (filter !== 'all' || friendId) {
    const reason = filter === 'all' ? 'friend' : filter;
    return (
      <EmptyState icon="filter" title={t(`empty.${reason}.title`)} text={t(`empty.${reason}.text`)}>
        <Button label={t('empty.reset')} onPress={onReset} />
      </EmptyState>
    );
  }

  const reason = hasFriends ? 'all' : 'noFriends';
  return (
    <View>
      <EmptyState
        picture={<SpeciesFan speciesIds={FAN_SPECIES_IDS} />}
        title={t(`empty.${reason}.title`)}
        text={t(`empty.${reason}.text`)}
      />
      <View style={styles.prompt}>
        <FindFriendsPrompt />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { marginHorizontal: space.gutter, marginBottom: space.margin } });
