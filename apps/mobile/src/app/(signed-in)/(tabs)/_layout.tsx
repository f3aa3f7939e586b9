import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { TabPreloader } from '@/components/shell/TabPreloader';
import { colors } from '@/theme';

/** Without the radar: it is the initial tab, and a native map does not initialize while it is detached. */
const PRELOADED_ROUTES = ['log', 'friends', 'species', 'me'];

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(bar) => (
        <>
          <TabBar {...bar} />
          <TabPreloader routeNames={PRELOADED_ROUTES} navigation={bar.navigation} />
        </>
      )}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
