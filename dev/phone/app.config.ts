import type { ExpoConfig } from 'expo/config';

/** Differs from the release identifier, so that both builds can be installed on one phone. */
const APP_IDENTIFIER = 'nl.kievit.app.dev';

const config: ExpoConfig = {
  name: 'Kievit Dev',
  slug: 'kievit-dev',
  scheme: 'kievit',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: '../../apps/mobile/assets/icon.png',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_IDENTIFIER },
  android: { package: APP_IDENTIFIER },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-image-picker',
    'expo-location',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
