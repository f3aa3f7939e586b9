import { Stack } from 'expo-router';
import { AppProviders } from '@/components/shell/AppProviders';
import { getRootRoute, useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const rootRoute = useSession(getRootRoute);
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        {['(signed-in)', 'sign-in', 'welcome/name', 'welcome/location'].map((name) => (
          <Stack.Protected key={name} guard={rootRoute === name}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppProviders>
  );
}
