import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

// Expo reads this file alone, without lib/theme.ts. These are its page and action colours.
const PAGE_COLOR = '#FFF8F4';
const BRAND_COLOR = '#8C4E30';

const APP_ID = 'app.breakfastbarfinder';
const ANDROID_9 = '28';

/** What iOS shows when it asks for a permission. */
const REASONS = {
  en: {
    NSCameraUsageDescription:
      'The camera reads customer and reward codes, and takes photos of your venue.',
    NSPhotoLibraryUsageDescription: 'Choose photos of your venue and its products.',
    NSLocalNetworkUsageDescription: 'The app reaches its server on this network.',
    NSLocationWhenInUseUsageDescription: 'Your position finds the breakfast nearest to you.',
  },
  it: {
    NSCameraUsageDescription:
      'La fotocamera legge i codici di clienti e premi, e scatta le foto del tuo locale.',
    NSPhotoLibraryUsageDescription: 'Scegli le foto del tuo locale e dei suoi prodotti.',
    NSLocalNetworkUsageDescription: 'L’app raggiunge il suo server su questa rete.',
    NSLocationWhenInUseUsageDescription:
      'La tua posizione serve a trovare la colazione più vicina.',
  },
};

// Xcode and Gradle evaluate this file again without the shell's variables, but Expo loads .env for them.
const givenApiUrl = process.env.API_URL?.trim() || undefined;
if (!givenApiUrl && process.env.NODE_ENV === 'production') {
  throw new Error(
    'A release build needs the server’s address. Put API_URL=https://… in apps/mobile/.env.',
  );
}
if (givenApiUrl && !/^https?:\/\/[^\s/]/.test(givenApiUrl)) {
  throw new Error(`API_URL must start with http:// or https://, but it is "${givenApiUrl}".`);
}

const config: ExpoConfig = {
  name: 'Breakfast Bar Finder',
  slug: 'breakfast-bar-finder',
  scheme: 'breakfast',
  version: '1.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, it: { ios: REASONS.it } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: REASONS.en.NSLocalNetworkUsageDescription },
  },
  android: {
    package: APP_ID,
    // A backup would carry the session token to another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The template and the libraries declare these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  platforms: ['ios', 'android'],
  extra: { apiUrl: givenApiUrl ?? 'http://localhost:3000' },
  plugins: [
    // An app that is built with Xcode 27 stops at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-camera',
      {
        cameraPermission: REASONS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: REASONS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};

export default withAndroidManifest(config, (project) => {
  const { manifest } = project.modResults;
  // The picker needs this to take a photo, but only up to Android 9.
  const storage = manifest['uses-permission']?.find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  if (storage) Object.assign(storage.$, { 'android:maxSdkVersion': ANDROID_9 });

  // A release build blocks plain HTTP, unless it is built for such an address.
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
  application.$['android:usesCleartextTraffic'] = givenApiUrl?.startsWith('http:')
    ? 'true'
    : 'false';
  return project;
});
