import { LANGUAGES } from '@travel-safety/domain/language';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './android-permissions';
import { listPlugins } from './plugins';
import { USAGE_DESCRIPTIONS } from './usage-descriptions';

interface AppVariant {
  /** Appended to the application id and the URL scheme, so that variants can be installed side by side. */
  idSuffix?: string;
  /** The path of app/assets, relative to the Expo project. */
  assetDirectory: string;
}

function validateStoreBuildSettings(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) {
    throw new Error(
      `A production build requires an https URL in EXPO_PUBLIC_API_URL; got "${apiUrl ?? ''}".`,
    );
  }
}

export function createExpoConfig({ idSuffix = '', assetDirectory }: AppVariant): ExpoConfig {
  if (process.env.EAS_BUILD_PROFILE === 'production') validateStoreBuildSettings();
  const applicationId = (process.env.APP_ID ?? 'app.travelsafety.companion') + idSuffix;
  const googleMapsKeys = {
    ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
    android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  };

  return {
    name: 'Travel Safety',
    slug: 'travel-safety-companion',
    version: '1.0.0',
    scheme: `travelsafety${idSuffix}`,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: Object.fromEntries(LANGUAGES.map((lang) => [lang, { ios: USAGE_DESCRIPTIONS[lang] }])),
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...USAGE_DESCRIPTIONS.en,
        CFBundleLocalizations: [...LANGUAGES],
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      // The device store holds her contacts and her last position.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-monochrome.png`,
      },
    },
    plugins: listPlugins(assetDirectory, googleMapsKeys),
    extra: {
      // Google's map view crashes without a key, so the app checks this before mounting it.
      hasGoogleMapsKey: { ios: Boolean(googleMapsKeys.ios), android: Boolean(googleMapsKeys.android) },
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
}
