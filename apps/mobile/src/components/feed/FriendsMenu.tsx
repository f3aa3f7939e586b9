import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CountBadge, IconTile, Text, Touchable } from '@/components/ui';
import { useIncomingRequestCount } from '@/hooks/useFriends';
import { useIsCompact } from '@/hooks/useIsCompact';
import { space } from '@/theme';

const ENTRIES = [
  { name: 'requests', path: appPaths.friendRequests, icon: 'addPerson', fill: 'sky' },
  { name: 'friends', path: '/people/friends', icon: 'friends', fill: 'amber' },
  { name: 'cups', path: '/cups', icon: 'trophy', fill: 'coral' },
] as const;

/** The entries share one row, which keeps the first feed card on screen. */
export function FriendsMenu() {
  const { t } = useTranslation(['feed', 'common']);
  const requestCount = useIncomingRequestCount();
  const isCompact = useIsCompact();

  return (
    <Card fill="cream" style={styles.menu}>
      {ENTRIES.map(({ name, path, icon, fill }) => {
        const label = t(`menu.${name}`);
        const count = name === 'requests' ? requestCount : 0;
        return (
          <Touchable
            key={name}
            label={count > 0 ? t('common:withNew', { label, count }) : label}
            onPress={() => router.push(path)}
            style={[styles.entry, !isCompact && styles.inlineEntry]}
          >
            <View>
              <IconTile icon={icon} fill={fill} />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text type="label" centered maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', marginHorizontal: space.grid, padding: 0 },
  entry: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: space.grid },
  inlineEntry: { flexDirection: 'row', gap: 8 },
  badge: { position: 'absolute', top: -6, right: -6 },
});
