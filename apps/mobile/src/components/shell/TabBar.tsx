import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { useIncomingRequestCount } from '@/hooks/useFriends';
import { colors } from '@/theme';

export const TABS = [
  { route: 'index', name: 'radar', icon: 'radar' },
  { route: 'log', name: 'log', icon: 'notebook' },
  { route: 'species', name: 'species', icon: 'bird' },
  { route: 'friends', name: 'friends', icon: 'friends' },
  { route: 'me', name: 'me', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const requests = useIncomingRequestCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const target = state.routes.find((candidate) => candidate.name === route);
        const isActive = target === state.routes[state.index];
        const label = t(`tabs.${name}`);
        const count = name === 'friends' ? requests : 0;
        const open = () => {
          // Lists listen for this to scroll back to the top.
          navigation.emit({ type: 'tabPress', target: target?.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(route);
        };
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isActive}
            label={count > 0 ? t('withNew', { label, count }) : label}
            onPress={open}
            style={styles.tab}
          >
            <View>
              <Icon
                name={icon}
                color={isActive ? 'azureText' : 'quiet'}
                fill={isActive ? 'sky' : undefined}
              />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text
              type="tag"
              color={isActive ? 'azureText' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: 60 },
  badge: { position: 'absolute', top: -5, left: 17 },
});
