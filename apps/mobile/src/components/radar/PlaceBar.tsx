import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { colors, radius, shadows, space } from '@/theme';
import type { RadarPlace } from './useRadarSettings';

interface PlaceBarProps {
  place: RadarPlace | null;
  onSearch: () => void;
  onClear: () => void;
}

/** `children` are controls at the end of the bar. */
export function PlaceBar({ place, onSearch, onClear, children }: PropsWithChildren<PlaceBarProps>) {
  const { t } = useTranslation(['radar', 'map']);
  return (
    <Row gap={0} style={styles.bar}>
      <Touchable
        label={place ? t('place.change', { name: place.name }) : t('map:places.search')}
        onPress={onSearch}
        style={styles.search}
      >
        <Icon name={place ? 'pin' : 'search'} size={20} color="azureText" fill={place ? 'sky' : undefined} />
        <Text
          type={place ? 'strong' : 'body'}
          color={place ? 'ink' : 'quiet'}
          numberOfLines={1}
          style={styles.name}
        >
          {place?.name ?? t('map:places.search')}
        </Text>
      </Touchable>
      {place && <IconButton icon="close" look="bare" size={36} label={t('place.clear')} onPress={onClear} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.gutter,
    paddingRight: 2,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48, paddingLeft: 14 },
  name: { flex: 1 },
});
