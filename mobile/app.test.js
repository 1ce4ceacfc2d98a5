import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  ),
);

it('asks iOS only for the camera, photos and location while in use', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('replaces every default permission text of the config plugins', () => {
  expect(JSON.stringify(config.ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
});

it('allows no plain HTTP on iOS outside the local network', () => {
  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('asks Android for neither the microphone nor background location', () => {
  const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
