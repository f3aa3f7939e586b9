import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kievit',
  slug: 'kievit',
  version: '1.0.0',
  scheme: 'kievit',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  plugins: ['expo-router'],
};

export default config;
