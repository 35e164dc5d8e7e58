const withoutRemoteNotifications = require('./plugins/without-remote-notifications');
const { version } = require('./package.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.freistunde';
const BRAND_COLOR = '#2563EB';

/** @param {string} assetDirectory The path of mobile/assets, relative to the Expo project. */
module.exports = function createExpoConfig(assetDirectory) {
  return {
    name: 'Freistunde',
    slug: 'freistunde',
    scheme: 'freistunde',
    description: 'Your substitutions, timetable and lunch.',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png`, themeColor: BRAND_COLOR },
    plugins: [
      withoutRemoteNotifications,
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['de', 'en'] }],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 96,
          backgroundColor: '#F8FAFC',
          dark: { backgroundColor: '#0B1220' },
        },
      ],
      'expo-background-task',
      '@sentry/react-native/expo',
    ],
  };
};
