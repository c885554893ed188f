import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

export default {
  name: 'Fault Tracker',
  slug: 'fault-tracker',
  scheme: 'faulttracker',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    './plugins/with-storage-size',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to guide you to railway equipment.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    'expo-router',
  ],
} satisfies ExpoConfig;
