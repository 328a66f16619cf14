import type { ExpoConfig } from 'expo/config';

const SPLASH_COLOR = '#1C3547';
const NOTIFICATION_COLOR = '#1F4E6B';

const FONT_DEFINITIONS = [
  { weight: 400, path: '@expo-google-fonts/google-sans/400Regular/GoogleSans_400Regular.ttf' },
  { weight: 600, path: '@expo-google-fonts/google-sans/600SemiBold/GoogleSans_600SemiBold.ttf' },
];

/** Each `false` switches off a permission or background mode that the plugin adds by default. */
export function listPlugins(
  assetDirectory: string,
  googleMapsKeys: { ios?: string; android?: string },
): ExpoConfig['plugins'] {
  return [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Also installs backup rules that keep the device store out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: NOTIFICATION_COLOR,
        sounds: [`${assetDirectory}/ringtone.wav`],
      },
    ],
    [
      'expo-font',
      {
        // iOS reads the family name and weight from each file.
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Google Sans', fontDefinitions: FONT_DEFINITIONS }] },
      },
    ],
    // Android masks the splash image to a circle of 192 dp.
    [
      'expo-splash-screen',
      { image: `${assetDirectory}/splash.png`, imageWidth: 192, backgroundColor: SPLASH_COLOR },
    ],
  ];
}
