import type { ExpoConfig } from 'expo/config';

import { ios as permissions } from './assets/permissions/en.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.faulttracker.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY;
// Apple grants this entitlement on request; without it, signing would fail.
const IOS_CRITICAL_ALERTS = process.env.IOS_CRITICAL_ALERTS === 'true';

const LANGUAGES = ['en', 'de', 'fr'];
const BLUE = '#0562E0';

export default {
  name: 'Fault Tracker',
  slug: 'fault-tracker',
  scheme: 'faulttracker',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      `./assets/permissions/${language}.json`,
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(IOS_CRITICAL_ALERTS && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      LSApplicationQueriesSchemes: ['tel', 'mailto'],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored copy of the queue would be sent from a second phone.
    allowBackup: false,
    // With the user's consent, it lets critical alarms pass Do Not Disturb.
    permissions: ['android.permission.ACCESS_NOTIFICATION_POLICY'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BLUE,
    },
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/logo.png' },
  extra: {
    hasAndroidMapKey: Boolean(ANDROID_MAPS_API_KEY),
    hasIosCriticalAlerts: IOS_CRITICAL_ALERTS,
  },
  plugins: [
    './plugins/with-storage-size',
    [
      './plugins/with-certificate-authority',
      { file: process.env.ANDROID_CA_FILE },
    ],
    // An app built with the iOS 27 SDK does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-router',
    'expo-video',
    'expo-web-browser',
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.NSCameraUsageDescription,
        photosPermission: permissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          permissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store refuses expo-location's code without this text.
        motionUsagePermission: permissions.NSMotionUsageDescription,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BLUE,
        sounds: ['./assets/sounds/critical_alarm.wav'],
        defaultChannel: 'alarms',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0E0F11' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
} satisfies ExpoConfig;
