import type { ExpoConfig } from 'expo/config';
import * as v from 'valibot';
import { version } from './package.json';
import languages from './src/locales/languages.json';

const APPLICATION_ID = 'com.tallydrop.app';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 2;
const CLOUD_CONTAINER_ID = `iCloud.${APPLICATION_ID}`;
const CRIMSON = '#9E1219';
const ADAPTIVE_ICON_PATH = './src/assets/adaptive-icon.png';

const buildSettings = v.parse(
  v.object({
    APPLE_TEAM_ID: v.optional(v.string()),
    TALLYDROP_ICLOUD: v.optional(
      v.picklist(['on', 'off'], 'TALLYDROP_ICLOUD must be "on" or "off"'),
      'on',
    ),
  }),
  process.env,
);
const isICloudEnabled = buildSettings.TALLYDROP_ICLOUD === 'on';

const CLOUDKIT_ENTITLEMENTS = {
  'com.apple.developer.icloud-services': ['CloudKit'],
  'com.apple.developer.icloud-container-identifiers': [CLOUD_CONTAINER_ID],
};

/** The union of the linked libraries' own manifests. The watch inbox also needs C617.1. */
const REASONS_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Tallydrop',
  slug: 'tallydrop',
  scheme: 'tallydrop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  icon: './src/assets/icon.png',
  primaryColor: CRIMSON,
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: buildSettings.APPLE_TEAM_ID,
    supportsTablet: true,
    // Android needs no setting: its DayNight theme already follows the system.
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
    entitlements: isICloudEnabled ? CLOUDKIT_ENTITLEMENTS : {},
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      ...(isICloudEnabled && { TallydropCloudContainerIdentifier: CLOUD_CONTAINER_ID }),
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON_PATH,
      // Themed icons use only the alpha channel, so the one-colour foreground serves both.
      monochromeImage: ADAPTIVE_ICON_PATH,
      backgroundColor: CRIMSON,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ],
    // Requested by Expo's template, expo-file-system and expo-network for calls the app never makes.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    // An app built with the iOS 27 SDK crashes at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // A right-to-left layout would mirror the keypad and the charts.
    ['expo-localization', { supportsRTL: false, supportedLocales: languages }],
    './plugins/withAndroidRtlDisabled.ts',
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: '#F8F6F6',
        dark: { image: './src/assets/splash-dark.png', backgroundColor: '#161112' },
      },
    ],
    // 100,000 readings with 280 four-byte characters in every note take about 140 MB.
    ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 300 }],
    '@bacons/apple-targets',
  ],
};

export default config;
