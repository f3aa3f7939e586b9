import type { Person } from '@kievit/domain';
import { FEED_FILTERS, type FeedFilter } from '@kievit/domain/feed';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipRow, Row, SectionHeading } from '@/components/ui';
import { space } from '@/theme';

interface FeedControlsProps {
  filter: FeedFilter;
  friend: Person | null;
  onFilterChange: (filter: FeedFilter) => void;
  onFriendPress: () => void;
}

export function FeedControls({ filter, friend, onFilterChange, onFriendPress }: FeedControlsProps) {
  const { t } = useTranslation('feed');
  const friendName = friend?.displayName ?? t('friendFilter.all');
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading
          title={t('title')}
          action={
            <Button
              look="link"
              icon="map"
              label={t('map.open')}
              aria-label={t('map.openLabel')}
              onPress={() => router.push('/friends-map')}
            />
          }
        />
      </View>
      <ChipRow inset={space.grid}>
        <Row gap={6} role="radiogroup" aria-label={t('filter.label')}>
          {FEED_FILTERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              selected={option === filter}
              label={t(`filter.${option}`)}
              onPress={() => onFilterChange(option)}
            />
          ))}
        </Row>
        <Chip
          role="button"
          selected={friend !== null}
          label={friendName}
          aria-label={t('friendFilter.label', { name: friendName })}
          onPress={onFriendPress}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -4, marginBottom: -8, paddingLeft: space.gutter, paddingRight: space.grid },
});
