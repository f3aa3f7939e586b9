import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { TabPreloader } from '@/components/shell/TabPreloader';
import { colors } from '@/theme';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(bar) => (
        <>
          <TabBar {...bar} />
          <TabPreloader {...bar} />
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
