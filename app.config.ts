import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import locationPermissionTexts from './src/i18n/locationPermissionTexts.json';

const APPLICATION_ID = 'app.gatefold';
const BRAND_COLOR = '#C4714A';
const STORAGE_LIMIT_MB = 100;

/** The project template and libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
const withStorageLimit: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Gatefold',
  slug: 'gatefold',
  scheme: 'gatefold',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would bring back the cache and edit queue without their session token.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  locales: Object.fromEntries(
    Object.entries(locationPermissionTexts).map(([language, text]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: text } },
    ]),
  ),
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    ['expo-localization', { supportedLocales: Object.keys(locationPermissionTexts) }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermissionTexts.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links CoreMotion, so the App Store rejects a build without it.
        motionUsagePermission: 'Gatefold does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/mark.png',
        imageWidth: 160,
        backgroundColor: '#F5F0E8',
        dark: { backgroundColor: '#1A1714' },
      },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
};

export default withStorageLimit(config);
