import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Platform } from 'react-native';

async function run(script: string, args: string[], apiUrl = '', more = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(script), ...args],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', API_URL: apiUrl, ...more },
    },
  );
  return JSON.parse(stdout);
}

/** The config with the native files that `expo prebuild` would write from it. */
function configFor(apiUrl: string) {
  return run('expo/bin/cli', ['config', '--type', 'introspect', '--json'], apiUrl);
}

async function manifestFor(apiUrl: string) {
  return (await configFor(apiUrl))._internal.modResults.android.manifest.manifest;
}

/** Gradle merges these into the app's own manifest. */
async function libraryPermissions() {
  const link = (command: string) =>
    run('expo/bin/autolinking', [command, '-p', 'android', '--json']);
  const [expo, others] = await Promise.all([link('resolve'), link('react-native-config')]);
  const projects: { sourceDir: string }[] = [
    ...expo.modules.flatMap((module: { projects: object[] }) => module.projects),
    ...Object.values<{ platforms: { android: object } }>(others.dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

if (Platform.OS === 'android') {
  test('declares only the permissions that the app uses', async () => {
    const [manifest, inherited] = await Promise.all([manifestFor(''), libraryPermissions()]);
    const permissions = new Map(inherited.map((name) => [name, 'always']));
    for (const { $ } of manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
      else permissions.set($['android:name'], $['android:maxSdkVersion'] ?? 'always');
    }

    expect(Object.fromEntries(permissions)).toEqual({
      'android.permission.ACCESS_COARSE_LOCATION': 'always',
      'android.permission.ACCESS_FINE_LOCATION': 'always',
      'android.permission.ACCESS_NETWORK_STATE': 'always',
      'android.permission.CAMERA': 'always',
      'android.permission.INTERNET': 'always',
      'android.permission.VIBRATE': 'always',
      'android.permission.WRITE_EXTERNAL_STORAGE': '28',
    });
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('allows plain HTTP in a build for such an address', async () => {
    const { application } = await manifestFor('http://192.168.1.20:3000');
    expect(application[0].$['android:usesCleartextTraffic']).toBe('true');
  });
} else {
  test('asks only for the permissions that the app uses, in both languages', async () => {
    const { _internal, locales } = await configFor('');
    const asked = Object.keys(_internal.modResults.ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

    expect(asked).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(Object.keys(locales.it.ios).sort()).toEqual(asked);
  });

  test('starts in a scene, as Xcode 27 requires', async () => {
    const { infoPlist } = (await configFor(''))._internal.modResults.ios;
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  });

  test('refuses to bundle a release without an address', async () => {
    const bundle = [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--bundle-output',
      'x.js',
    ];
    await expect(
      run('expo/bin/cli', bundle, '', { EXPO_NO_DOTENV: '1', NODE_ENV: undefined }),
    ).rejects.toThrow('A release build needs the server’s address');
  });

  test('refuses to build for an address without a scheme', async () => {
    await expect(run('expo/bin/cli', ['config'], '192.168.1.20:3000')).rejects.toThrow(
      'API_URL must start with http',
    );
  });
}
