import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const APP_IDENTIFIER = 'nl.kievit.app';
const ICON_BACKGROUND_COLOR = '#83B7FF';
const SPLASH_BACKGROUND_COLOR = '#EAF2FF';
const NOTIFICATION_COLOR = '#2B5FA8';

const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Kievit uses your location to show birds near you and to fill in where you saw one.',
    NSCameraUsageDescription:
      'Kievit uses the camera to add a photo to a sighting or your profile, and to identify a bird.',
    NSPhotoLibraryUsageDescription:
      'Kievit uses the photo that you choose for a sighting or your profile, or to identify a bird.',
  },
  nl: {
    NSLocationWhenInUseUsageDescription:
      'Kievit gebruikt je locatie om vogels in de buurt te tonen en in te vullen waar je er een zag.',
    NSCameraUsageDescription:
      'Kievit gebruikt de camera voor een foto bij een waarneming of je profiel, en om een vogel te herkennen.',
    NSPhotoLibraryUsageDescription:
      'Kievit gebruikt de foto die je kiest voor een waarneming of je profiel, of om een vogel te herkennen.',
  },
};

/** Passkeys and invite links are associated with the server's host name. */
function getServerHostName(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${apiUrl ?? 'not set'}.`);
  }
  return new URL(apiUrl).hostname;
}

const serverHostName = getServerHostName(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Kievit',
  slug: 'kievit',
  version: '1.0.3',
  scheme: 'kievit',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: { en: { ios: PERMISSION_TEXTS.en }, nl: { ios: PERMISSION_TEXTS.nl } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '4',
    associatedDomains: [`webcredentials:${serverHostName}`, `applinks:${serverHostName}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 4,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverHostName, pathPrefix: '/invite/' }],
      },
    ],
    // Expo's template and modules declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NOTIFICATION_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: SPLASH_BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
};

// The callback runs only when the Android project is generated, so an iOS build needs no key.
export default withAndroidManifest(config, (androidConfig) => {
  if (!process.env.ANDROID_MAPS_API_KEY) {
    throw new Error('ANDROID_MAPS_API_KEY is not set. The Android map crashes without it.');
  }
  return androidConfig;
});
