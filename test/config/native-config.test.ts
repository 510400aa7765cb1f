import { expect, test } from 'vitest';
import { runExpo } from '../../scripts/expo-cli.ts';

// Introspection applies the config plugins. It does not merge the manifests of native libraries.
const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;
const { manifest } = android.manifest;

function getAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace(/^android\.permission\./, ''))
    .sort();
}

test('Android requests only coarse location, the network, exact alarms and vibration', () => {
  expect(getAndroidPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android blocks the permissions that libraries add and the app does not use', () => {
  expect(getAndroidPermissions({ isBlocked: true })).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ]);
});

test('Android does not back up the stored data', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has the time-sensitive entitlement and no push entitlement', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('iOS declares a purpose only for location in use and for the development client', () => {
  const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

  // A build phase of expo-dev-client removes NSLocalNetworkUsageDescription from release builds.
  expect(purposeKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('iOS asks for approximate location', () => {
  expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

test('iOS permits the background task', () => {
  expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'processing']);
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('iOS allows plain HTTP on the local network only', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('iOS embeds the four weights of Inter', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual([
    'Inter_300Light.ttf',
    'Inter_400Regular.ttf',
    'Inter_500Medium.ttf',
    'Inter_600SemiBold.ttf',
  ]);
});

test('iOS is dark only', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
});
