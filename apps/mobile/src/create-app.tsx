import { ExpoRoot } from 'expo-router';
import { installParts, type AppParts } from '@/platform/parts';

const routes = require.context('./app', true, /\.tsx$/);

/** Every entry point builds the same app, and hands in the parts that differ from place to place. */
export function createApp(parts: AppParts) {
  installParts(parts);
  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
