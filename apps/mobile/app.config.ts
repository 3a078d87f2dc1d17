import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.wellmet';
const BRAND_COLOR = '#0B6B62';
const LIGHT_PAGE_COLOR = '#F3F5F4';
const DARK_PAGE_COLOR = '#0D1211';
/** Before API level 29, the camera also needs the storage permission. */
const MIN_ANDROID_API_LEVEL = 29;

/** Libraries and the project template declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** Tools load this file without the variable. An app built without it names it at launch. */
function readApiBaseUrl(): string | undefined {
  const url = process.env.WELLMET_API_URL?.trim();
  if (!url) return undefined;
  if (!/^https?:\/\/\S+$/.test(url)) {
    throw new Error(`WELLMET_API_URL must be the server's http or https URL, received "${url}"`);
  }
  return url.replace(/\/+$/, '');
}

/** expo-notifications adds the remote push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default withoutPushEntitlement({
  name: 'Wellmet',
  slug: 'wellmet',
  scheme: 'wellmet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  extra: { apiBaseUrl: readApiBaseUrl() },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      // A user's own AI provider can be an HTTP address on a private network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-contacts',
    'expo-image-picker',
    'expo-speech-recognition',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    // Android cannot limit cleartext to private address ranges; the app checks the provider's URL itself.
    ['expo-build-properties', { android: { minSdkVersion: MIN_ANDROID_API_LEVEL, usesCleartextTraffic: true } }],
  ],
});
