// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { LANGUAGES } from './lib/i18n/languages';
import { URL_SCHEME } from './lib/surfaces/links';
import { themeColors } from './lib/theme/colors';
import { version } from './package.json';
import { BLOCKED_PERMISSIONS, USED_PERMISSIONS } from './plugins/androidPermissions';
import { nativeTexts } from './plugins/nativeTexts';
import { getAndroidWidgetStrings } from './plugins/withAndroidWidgetTexts';
import { WIDGET_NAME } from './widgets/widgetNames';

const APP_ID = 'app.changeover.doubles';
const WIDGET_FONT_PATHS = ['700Bold', '800ExtraBold_Italic'].map(
  (style) =>
    `./node_modules/@expo-google-fonts/barlow-condensed/${style}/BarlowCondensed_${style}.ttf` as const,
);

const { background, accent } = themeColors.dark;

const androidWidgetOptions: WithAndroidWidgetsParams = {
  fonts: WIDGET_FONT_PATHS,
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_name',
      description: nativeTexts.en.widgetDescription,
      minWidth: '250dp',
      minHeight: '130dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      previewImage: './widgets/android/preview.png',
      resizeMode: 'horizontal|vertical',
    },
  ],
};

const iosWidgetOptions = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: nativeTexts.en.widgetName,
      description: nativeTexts.en.widgetDescription,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
    },
  ],
};

const config: ExpoConfig = {
  name: 'Changeover',
  slug: 'changeover',
  version,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: background,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      {
        ios: { NSLocationWhenInUseUsageDescription: nativeTexts[language].locationPermission },
        android: getAndroidWidgetStrings(language),
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: background,
    },
    permissions: USED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so these three adjust the output of the plugins below them.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withAndroidWidgetTexts.ts',
    ['./plugins/withIosWidgetResources.ts', { fontPaths: WIDGET_FONT_PATHS }],
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: background },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeTexts.en.locationPermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: accent }],
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
  ],
};

export default config;
