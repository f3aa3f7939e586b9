import { expect, it } from 'vitest';
import { runExpoCli } from '../support/expo-cli.ts';

interface ManifestElement {
  $: Record<string, string>;
}

/** The parts of `expo config --type introspect` that these tests read. */
interface IntrospectedConfig {
  locales: Record<'en' | 'nl', { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: {
        manifest: {
          manifest: {
            'uses-permission': ManifestElement[];
            application: { 'meta-data': ManifestElement[] }[];
          };
        };
      };
    };
  };
}

const INTROSPECT_ARGS = ['config', '--type', 'introspect', '--json'];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const config = JSON.parse(
  await runExpoCli(INTROSPECT_ARGS, { ANDROID_MAPS_API_KEY: 'test-key' }),
) as IntrospectedConfig;
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

it('declares only the iOS permissions that the app uses', () => {
  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(permissions.sort()).toEqual(EXPECTED_IOS_PERMISSIONS);
});

it.each(['en', 'nl'] as const)('has every iOS permission text in locale %s', (locale) => {
  expect(Object.keys(config.locales[locale].ios).sort()).toEqual(EXPECTED_IOS_PERMISSIONS);
});

it('declares only the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('forbids cleartext traffic on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

it('associates passkeys and links with the host of EXPO_PUBLIC_API_URL', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'webcredentials:kievit.example',
    'applinks:kievit.example',
  ]);
});

it('takes the Android map key from ANDROID_MAPS_API_KEY', () => {
  expect(manifest.application[0]?.['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});

it('rejects an EXPO_PUBLIC_API_URL that is not https', async () => {
  await expect(runExpoCli(['config'], { EXPO_PUBLIC_API_URL: 'http://kievit.example' })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

it('rejects an Android build without ANDROID_MAPS_API_KEY', async () => {
  await expect(runExpoCli(INTROSPECT_ARGS, { ANDROID_MAPS_API_KEY: '' })).rejects.toThrow(
    'ANDROID_MAPS_API_KEY is not set',
  );
});
