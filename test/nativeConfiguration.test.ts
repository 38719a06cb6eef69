import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { packages } from '../package-lock.json';

const PERMISSION_PATTERN = /<uses-permission\s[^>]*android:name="([^"]+)"/g;

/** Returns the native configuration after all config plugins have run. */
function readNativeConfiguration() {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, commandArguments, {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { androidManifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listLibraryPermissions() {
  return Object.keys(packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}

/** Merges the app's permissions with its libraries', as the Android build does. */
function listMergedPermissions(androidManifest) {
  const entries = androidManifest['uses-permission'].map((entry) => entry.$);
  const getName = (entry) => entry['android:name'];
  const blockedPermissions = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
  const permissions = new Set([...entries.map(getName), ...listLibraryPermissions()]);
  return [...permissions].filter((permission) => !blockedPermissions.includes(permission)).sort();
}

const { androidManifest, infoPlist } = readNativeConfiguration();

it('declares only Android permissions that never prompt', () => {
  expect(listMergedPermissions(androidManifest)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('excludes the app from Android backups', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

it('declares no iOS permission', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

it('refuses cleartext traffic to the internet on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
