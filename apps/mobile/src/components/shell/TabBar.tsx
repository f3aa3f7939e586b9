import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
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

interface TabButtonProps {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isActive: boolean;
  badgeCount: number;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  tab,
  routeKey,
  isActive,
  badgeCount,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${tab.name}`);
  const color = isActive ? 'azureText' : 'quiet';

  function openTab(): void {
    // Lists listen for this to scroll back to the top.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive) navigation.navigate(tab.route);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={badgeCount > 0 ? t('withNew', { label, count: badgeCount }) : label}
      onPress={openTab}
      style={styles.tab}
    >
      <View>
        <Icon name={tab.icon} color={color} fill={isActive ? 'sky' : undefined} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text type="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const requestCount = useIncomingRequestCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.route}
          tab={tab}
          routeKey={state.routes.find(({ name }) => name === tab.route)?.key}
          isActive={state.routes[state.index]?.name === tab.route}
          badgeCount={tab.name === 'friends' ? requestCount : 0}
          navigation={navigation}
        />
      ))}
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
