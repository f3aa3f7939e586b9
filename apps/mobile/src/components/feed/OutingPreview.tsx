import type { FeedGroup } from '@kievit/domain/feed';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius } from '@/theme';
import type { FeedSelection } from './feed-query';
import { useOutingTitle } from './useOutingTitle';

const THUMBNAIL_COUNT = 3;
const NAME_COUNT = 8;

/** Previews the birds after the best one, and opens the whole outing. */
export function OutingPreview({ outing, selection }: { outing: FeedGroup; selection: FeedSelection }) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const catalogue = useCatalogue();
  const title = useOutingTitle(outing, selection.filter);
  const [bestItem, ...otherItems] = outing;
  const speciesIds = [...new Set(otherItems.map(({ speciesId }) => speciesId))].slice(0, NAME_COUNT);

  return (
    <Touchable
      label={t('outing.showAllBy', { count: outing.length, name: bestItem.observer.displayName })}
      accessibilityHint={title}
      onPress={() => router.push({ pathname: '/outing/[id]', params: { id: bestItem.id, ...selection } })}
      style={styles.preview}
    >
      <Row>
        <Text type="strong" numberOfLines={2} style={styles.text}>
          {title}
        </Text>
        <Icon name="forward" size={18} color="amberText" />
      </Row>
      <Row gap={10}>
        <Row gap={4}>
          {otherItems.slice(0, THUMBNAIL_COUNT).map((item, index) => (
            // Index keys let FlashList recycle the thumbnails.
            <SightingPicture key={index} sighting={item} size={44} />
          ))}
        </Row>
        <Text type="secondary" color="quiet" numberOfLines={2} style={styles.text}>
          {speciesIds.map((id) => format.species(catalogue.get(id))).join(', ')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: 8,
    marginHorizontal: 5,
    marginBottom: 5,
    padding: 10,
    borderRadius: radius.dialogButton,
    backgroundColor: colors.cream,
  },
  text: { flex: 1 },
});
