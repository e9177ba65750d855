import type { ExpoConfig } from 'expo/config';

// Expo reads this file alone, without lib/theme.ts. These are its oat 98 and roast 40.
const PAGE_COLOR = '#FFF8F4';
const BRAND_COLOR = '#8C4E30';

const APP_ID = 'app.breakfastbarfinder';
const CAMERA_REASON = 'The camera reads customer and reward codes, and takes photos of your venue.';

const config: ExpoConfig = {
  name: 'Breakfast Bar Finder',
  slug: 'breakfast-bar-finder',
  scheme: 'breakfast',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A backup would carry the session token to another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL ?? 'http://localhost:3000' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your venue and its products.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position finds the breakfast nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
