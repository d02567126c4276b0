import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT = '#0B6B62';
const NAMES = { ko: '나란히', en: 'Naranhi' };

// Any build is a release unless it says otherwise, so a forgotten setting cannot weaken one.
const isRelease = process.env.APP_VARIANT !== 'development';
const appId = isRelease ? 'kr.naranhi.app' : 'kr.naranhi.app.dev';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (isRelease && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
  throw new Error(
    'A release build needs an https address in EXPO_PUBLIC_API_URL. ' +
      'For a development build, set APP_VARIANT=development.',
  );
}

/** Asked for by Expo's template or by a library, and of no use to this app. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Apple's "required reason" APIs, as the libraries' own manifests declare them. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'naranhi',
  version,
  scheme: 'naranhi',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    Object.entries(NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      // The random install id, which the server keeps for a day to count questions.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: ACCENT,
    },
  },
  plugins: [
    // A plugin's edits run after those of the plugins below it.
    './config/withoutPush.ts',
    './config/withPrivateAndroidData.ts',
    '@config-plugins/react-native-pdf',
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-localization', { supportedLocales: Object.keys(NAMES) }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT }],
    [
      'expo-font',
      {
        fonts: ['Regular', 'SemiBold', 'Bold'].map(
          (each) => `./assets/fonts/Pretendard-${each}.otf`,
        ),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0F1615' },
      },
    ],
  ],
};

export default config;
