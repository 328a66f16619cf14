import { existsSync, readFileSync, statSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import appPackage from '../../app/package.json';
import { REPOSITORY_ROOT, runExpo } from '../support/run-expo';

const STORE_SETTINGS = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
};
const EXPECTED_USAGE_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

let config, infoPlist, manifest;

async function introspectConfig(projectDirectory: string, settings: Record<string, string>) {
  return JSON.parse(await runExpo(projectDirectory, ['config', '--type', 'introspect', '--json'], settings));
}

function getPluginOptions(name: string) {
  return config.plugins.find((plugin) => plugin[0] === name)[1];
}

function getAndroidName(element) {
  return element.$['android:name'];
}

function listLibraryPermissions(packageName: string) {
  const path = `${REPOSITORY_ROOT}node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(path)) return [];
  const matches = readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  return Array.from(matches, ([, permission]) => permission);
}

beforeAll(async () => {
  config = await introspectConfig('app', STORE_SETTINGS);
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

describe('iOS', () => {
  test('asks only for location in use and the photo library', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual(EXPECTED_USAGE_KEYS);
  });

  test.each([
    ['en', /^[\p{Script=Latin}\p{P} ]+$/u],
    ['ka', /^[\p{Script=Georgian}\p{P} ]+$/u],
    ['ru', /^[\p{Script=Cyrillic}\p{P} ]+$/u],
  ])('explains each permission in %s', (lang, expectedScript) => {
    for (const key of EXPECTED_USAGE_KEYS) expect(config.locales[lang].ios[key]).toMatch(expectedScript);
  });

  test('has the Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
  });

  test('has no background mode for audio or location', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('may deliver time-sensitive notifications', () => {
    expect(config._internal.modResults.ios.entitlements).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('requires TLS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('embeds both font weights', () => {
    expect(infoPlist.UIAppFonts).toEqual(['GoogleSans_400Regular.ttf', 'GoogleSans_600SemiBold.ttf']);
  });
});

describe('Android', () => {
  test('requests exactly the expected permissions', () => {
    const requested = manifest['uses-permission'].filter((element) => element.$['tools:node'] !== 'remove');
    expect(requested.map(getAndroidName).sort()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
  });

  // Gradle merges these manifests at build time, so introspection does not show them.
  test("requests or removes every permission in a dependency's manifest", () => {
    const libraryPermissions = Object.keys(appPackage.dependencies).flatMap(listLibraryPermissions);
    expect(libraryPermissions).toContain('android.permission.POST_NOTIFICATIONS');
    expect(manifest['uses-permission'].map(getAndroidName)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test.each([
    ['com.google.android.geo.API_KEY', { 'android:value': 'android-maps-key' }],
    [
      'expo.modules.notifications.default_notification_icon',
      { 'android:resource': '@drawable/notification_icon' },
    ],
  ])('sets %s', (name, attributes) => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': name, ...attributes },
    });
  });

  test('keeps the device store out of backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('registers both font weights under one family', () => {
    expect(getPluginOptions('expo-font').android.fonts).toMatchObject([
      { fontFamily: 'Google Sans', fontDefinitions: [{ weight: 400 }, { weight: 600 }] },
    ]);
  });
});

test('the ringtone is installed as a notification sound', () => {
  expect(getPluginOptions('expo-notifications').sounds).toEqual(['./assets/ringtone.wav']);
});

test('the ringtone is under 300 KB', () => {
  expect(statSync(`${REPOSITORY_ROOT}app/assets/ringtone.wav`).size).toBeLessThan(300_000);
});

test('the store build links the purchase module and not the development launcher', () => {
  expect(config._internal.autolinkedModules).toContain('expo-iap');
  expect(config._internal.autolinkedModules).not.toContain('expo-dev-launcher');
});

test.each(['', 'http://api.example.com'])(
  'the store build refuses the server address "%s"',
  async (apiUrl) => {
    await expect(
      runExpo('app', ['config'], { ...STORE_SETTINGS, EXPO_PUBLIC_API_URL: apiUrl }),
    ).rejects.toThrow('requires an https URL in EXPO_PUBLIC_API_URL');
  },
);

test('the development build needs no settings and has its own application id', async () => {
  const developmentConfig = await introspectConfig('dev/phone', { EAS_BUILD_PROFILE: 'development' });
  expect(developmentConfig.android.package).toBe(`${config.android.package}.dev`);
});
