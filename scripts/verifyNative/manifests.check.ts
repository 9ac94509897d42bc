import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTemporaryDirectory, PROJECT_ROOT, runExpoTool } from './project';

const PREBUILD_INPUTS = ['app.json', 'assets', 'package.json', 'plugins'];

// Prebuild rewrites android/, ios/ and package.json, so it runs on a copy of the project.
const projectCopy = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
}
symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
runExpoTool('expo', 'prebuild', projectCopy, '--no-install');

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): string[] {
  return [...manifest.matchAll(/<uses-permission [^>]*android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, permissionName]) => permissionName)
    .toSorted();
}

describe('Android project', () => {
  const mainManifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readGeneratedFile('android/app/src/release/AndroidManifest.xml');

  it('requests only INTERNET, which debug builds need', () => {
    assert.deepEqual(listPermissions(mainManifest, { isRemoved: false }), ['INTERNET']);
  });

  it('removes INTERNET from release builds', () => {
    assert.deepEqual(listPermissions(releaseManifest, { isRemoved: true }), ['INTERNET']);
  });

  it('blocks the permissions that libraries add', () => {
    assert.deepEqual(listPermissions(mainManifest, { isRemoved: true }), [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables backup', () => {
    assert.match(mainManifest, /android:allowBackup="false"/);
  });
});

describe('iOS project', () => {
  const privacyManifest = readGeneratedFile('ios/DentalDesignLearning/PrivacyInfo.xcprivacy');
  const infoPlist = readGeneratedFile('ios/DentalDesignLearning/Info.plist');

  it('declares no tracking', () => {
    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares no collected data', () => {
    assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares a reason for each required-reason API', () => {
    const reasons = privacyManifest.match(/(?<=<string>)\w{4}\.\d/g)?.toSorted();

    assert.deepEqual(reasons, [
      '0A2A.1',
      '35F9.1',
      '3B52.1',
      '85F4.1',
      'C617.1',
      'CA92.1',
      'E174.1',
    ]);
  });

  it('adopts the scene life cycle', () => {
    assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
  });
});
