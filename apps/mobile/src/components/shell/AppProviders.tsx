import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DialogUnderlay, OverlayHost } from '@/components/ui';
import { FormatProvider } from '@/hooks/useFormat';
import { watchConnectivity } from '@/services/connectivity';
import { restoreLastLocation } from '@/services/location';
import { queryClient } from '@/services/query-client';
import { restoreSession } from '@/services/session';
import { useSession } from '@/stores/session';
import { FONT_FILES } from '@/theme/font-files';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored session are in. Neither needs the network. */
export function AppProviders({ children }: PropsWithChildren) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = useSession((session) => session.isRestored) && (hasFonts || fontError !== null);

  useEffect(() => {
    void restoreSession();
    void restoreLastLocation();
    return watchConnectivity();
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <FormatProvider>
            <DialogUnderlay>{children}</DialogUnderlay>
            <OverlayHost id="app" />
          </FormatProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
