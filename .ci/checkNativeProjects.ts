/** Runs `expo prebuild` on a copy of the configuration, and checks permissions and backups. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from '../dev/node/expoCli';
import { PROJECT_DIRECTORY } from '../pipeline/build/directories';

const EXPECTED_ANDROID_PERMISSIONS = ['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR'];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  // expo-dev-client adds this key, and a build phase strips it from release builds.
  'NSLocalNetworkUsageDescription',
];

async function checkAndroidProject(projectDirectory: string) {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(
    manifest.application?.[0]?.$['android:allowBackup'],
    'false',
    'android:allowBackup must be false',
  );
}

function checkIosProject(projectDirectory: string) {
  const readSource = (fileName: string) =>
    fs.readFileSync(path.join(projectDirectory, 'ios/Coram', fileName), 'utf8');
  const usageKeys = readSource('Info.plist').match(/NS\w+UsageDescription/g);
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(readSource('AppDelegate.swift'), /isExcludedFromBackup = true/);
}

async function checkNativeProjects() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coram-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    runExpo(projectDirectory, ['prebuild', '--no-install']);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('Native projects checked: permissions and backup settings');
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeProjects();
