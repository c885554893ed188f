import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');

const APP = path.join(import.meta.dirname, '../..');
const scratch = mkdtempSync(path.join(tmpdir(), 'fault-tracker-prebuild-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Generates both native projects from a copy of the app's config. */
async function prebuild(settings = {}, options = []) {
  const folder = mkdtempSync(path.join(scratch, 'app-'));
  const at = (name) => path.join(folder, name);
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP, name), at(name), { recursive: true });
  }
  symlinkSync(path.join(APP, '../../node_modules'), at('node_modules'));
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', ...options],
    {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        HOME: folder,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    },
  );
  const read = (name) => readFileSync(at(name), 'utf8');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    at('android/app/src/main/AndroidManifest.xml'),
  );
  return {
    read,
    has: (name) => existsSync(at(name)),
    info: plist.parse(read('ios/FaultTracker/Info.plist')),
    entitlements: plist.parse(
      read('ios/FaultTracker/FaultTracker.entitlements'),
    ),
    application: manifest.application[0].$,
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  };
}

function caFile(text) {
  const file = path.join(scratch, 'authority.pem');
  writeFileSync(file, text);
  return file;
}

describe('by default', () => {
  let app;
  beforeAll(async () => void (app = await prebuild()));

  test('iOS launches through a scene', () => {
    const [scene] =
      app.info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
    expect(app.read('ios/FaultTracker/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  test('iOS has each permission text that the App Store needs, translated', () => {
    const keys = Object.keys(app.info).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const language of ['en', 'de', 'fr']) {
      const texts = app.read(
        `ios/FaultTracker/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      for (const key of keys) expect(texts).toContain(key);
    }
  });

  test('iOS asks only for entitlements that every developer account has', () => {
    expect(app.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test("both platforms open the app's links and hold the alarm sound", () => {
    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      'faulttracker',
    );
    expect(app.read('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:scheme="faulttracker"',
    );
    expect(app.read('ios/FaultTracker.xcodeproj/project.pbxproj')).toContain(
      'critical_alarm.wav in Resources',
    );
    expect(app.has('android/app/src/main/res/raw/critical_alarm.wav')).toBe(
      true,
    );
  });

  test('Android can let critical alarms pass Do Not Disturb', () => {
    expect(app.permissions).toContain('ACCESS_NOTIFICATION_POLICY');
  });

  test('Android vibrates, makes no cloud backup and trusts only the system', () => {
    expect(app.permissions).toEqual(
      expect.arrayContaining(['ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']),
    );
    for (const name of ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO']) {
      expect(app.permissions).not.toContain(name);
    }
    expect(app.application['android:allowBackup']).toBe('false');
    expect(app.application['android:networkSecurityConfig']).toBeUndefined();
    expect(app.read('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=200',
    );
  });
});

test("the build settings add critical alerts and the organisation's authority", async () => {
  const [certificate] = rootCertificates;
  const app = await prebuild({
    IOS_CRITICAL_ALERTS: 'true',
    ANDROID_CA_FILE: caFile(`subject=Railway root\n${certificate}\n`),
  });
  expect(app.entitlements).toHaveProperty(
    ['com.apple.developer.usernotifications.critical-alerts'],
    true,
  );
  expect(app.application['android:networkSecurityConfig']).toBe(
    '@xml/network_security_config',
  );
  const resources = 'android/app/src/main/res';
  const unwrapped = (pem) => pem.replaceAll('\n', '');
  expect(
    unwrapped(app.read(`${resources}/raw/certificate_authority.pem`)),
  ).toBe(unwrapped(certificate));
  expect(app.read(`${resources}/xml/network_security_config.xml`)).toMatch(
    /Permitted="false".*src="system".*src="@raw\/certificate_authority"/s,
  );
});

test('a bundle of certificates stops the build with its cause', async () => {
  const bundle = caFile(rootCertificates.slice(0, 2).join('\n'));
  await expect(
    prebuild({ ANDROID_CA_FILE: bundle }, ['--platform', 'android']),
  ).rejects.toThrow(/one root certificate.*several certificates/);
});
