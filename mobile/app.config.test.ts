import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the Info.plist and Android manifest that `expo prebuild` would write. */
function introspectProject(projectDirectory: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, projectDirectory),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties as { key?: string; value: string }[],
  };
}

const production = introspectProject('.');
const development = introspectProject('dev');

describe('iOS', () => {
  const usageKeys = Object.keys(production.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  it('asks only for the camera, microphone, photos and speech recognition', () => {
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('explains each permission with its own text', () => {
    const texts = usageKeys.map((key) => production.infoPlist[key]);
    expect(new Set(texts).size).toBe(texts.length);
    texts.forEach((text) => expect(text).toMatch(/^SayGist /));
  });

  it('declares no background mode', () => {
    expect(production.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

describe('Android', () => {
  it('raises the limit of async-storage', () => {
    expect(production.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
    );
  });

  function listPermissions(mergeRule: 'remove' | undefined) {
    const permissions: { $: Record<string, string> }[] = production.manifest['uses-permission'];
    return permissions
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort();
  }

  it('declares only the permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      // expo-image-picker requires it for the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['FOREGROUND_SERVICE', 'READ_EXTERNAL_STORAGE', 'USE_BIOMETRIC']),
    );
  });

  it('makes the speech recognition service visible', () => {
    expect(JSON.stringify(production.manifest.queries)).toContain(
      'android.speech.RecognitionService',
    );
  });

  it("points Gradle at Notifee's Maven repository", () => {
    const property = production.gradleProperties.find(
      ({ key }) => key === 'android.extraMavenRepos',
    );
    const [{ url }] = JSON.parse(property?.value ?? '[]');
    expect(existsSync(path.join(url, 'app/notifee/core'))).toBe(true);
  });
});

it.each([
  ['production', production, false],
  ['development', development, true],
])('sets plain http for the %s build', (_name, { infoPlist, manifest }, isAllowed) => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: isAllowed,
  });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe(String(isAllowed));
});

it('lets the development build be installed beside the production build', () => {
  expect(development.config.ios.bundleIdentifier).not.toBe(production.config.ios.bundleIdentifier);
  expect(development.config.android.package).not.toBe(production.config.android.package);
});

it("registers the dev launcher's URL scheme in the development build only", () => {
  expect(JSON.stringify([production.infoPlist, production.manifest])).not.toContain('exp+');
  expect(JSON.stringify(development.manifest)).toContain('exp+saygist-dev');
});
