import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

export default {
  name: 'Fault Tracker',
  slug: 'fault-tracker',
  scheme: 'faulttracker',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
} satisfies ExpoConfig;
