import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

export const APP_ID = 'com.saygist.app';
const NAVY = '#1A233A';

/** Libraries and the project template declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** Notifee ships its Android core as a local Maven repository. */
const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

export interface ConfigOptions {
  /** The path of `mobile/`, relative to the Expo project. */
  appDirectory: string;
  appId: string;
  /** Allows plain http to an API on the local network. */
  allowsLocalHttp: boolean;
}

export function createConfig({ appDirectory, appId, allowsLocalHttp }: ConfigOptions): ExpoConfig {
  const getImagePath = (name: string) => `${appDirectory}/assets/images/${name}.png`;
  return {
    name: 'SayGist',
    slug: 'saygist',
    version: '0.1.0',
    // Google redirects a sign-in to the scheme that equals the application id.
    scheme: ['saygist', appId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon'),
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsLocalHttp,
        },
      },
    },
    android: {
      package: appId,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('monochrome-icon'),
        backgroundColor: NAVY,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission:
            'SayGist records your explanations and spoken answers so that it can score them.',
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-speech-recognition',
        {
          speechRecognitionPermission:
            'SayGist turns what you say into text to show which ideas you covered.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'SayGist photographs your notes to turn them into topics and tests.',
          photosPermission: 'SayGist reads the photos of notes that you choose to import.',
        },
      ],
      'expo-document-picker',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon'), imageWidth: 160, backgroundColor: NAVY },
      ],
      [
        'expo-build-properties',
        {
          android: {
            extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY],
            usesCleartextTraffic: allowsLocalHttp,
          },
        },
      ],
      `${appDirectory}/plugins/withStorageLimit.ts`,
      'expo-font',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      [
        `${appDirectory}/plugins/withNotificationIcon.ts`,
        { image: getImagePath('notification-icon') },
      ],
    ],
  };
}

const base = createConfig({ appDirectory: '.', appId: APP_ID, allowsLocalHttp: false });

const config: ExpoConfig = {
  ...base,
  plugins: [...(base.plugins ?? []), './plugins/withoutDevClient.ts'],
};

export default config;
