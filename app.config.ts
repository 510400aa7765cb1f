import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sunriseforecast';
const BACKGROUND_COLOR = '#0B0C12';

const INTER_FACES = [
  { weight: 300, path: '@expo-google-fonts/inter/300Light/Inter_300Light.ttf' },
  { weight: 400, path: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' },
  { weight: 500, path: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf' },
  { weight: 600, path: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf' },
];

const config: ExpoConfig = {
  name: 'Sunrise Forecast',
  slug: 'sunrise-photography-forecast',
  scheme: 'sunriseforecast',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a dawn alert pass a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the stored data off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Without it, Android 12+ can deliver an alert an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Dependencies of expo-notifications declare these for push messages and install attribution.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  experiments: { reactCompiler: true },
  web: { output: 'single' },
  plugins: [
    // start() passes the routes in one synchronous context.
    ['expo-router', { asyncRoutes: false }],
    'expo-background-task',
    [
      'expo-font',
      {
        // iOS reads the family, Inter, and each weight from the files.
        ios: { fonts: INTER_FACES.map((face) => face.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FACES }] },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location only finds the nearest city. It is never stored or sent.',
        isIosReducedAccuracyByDefault: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#F2A15F', enableRemoteNotifications: false },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
