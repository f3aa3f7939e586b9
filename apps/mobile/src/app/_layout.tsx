import { Stack } from 'expo-router';
import { AppProviders } from '@/components/shell/AppProviders';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const stage = useSession(({ token, user, isLocationExplained }) => {
    if (!token) return 'sign-in';
    if (!user?.displayName) return 'welcome/name';
    return isLocationExplained ? '(signed-in)' : 'welcome/location';
  });
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        {['(signed-in)', 'sign-in', 'welcome/name', 'welcome/location'].map((name) => (
          <Stack.Protected key={name} guard={stage === name}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppProviders>
  );
}
