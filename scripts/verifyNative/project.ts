import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;

/** Runs an installed command of the Expo toolchain offline, and returns its standard output. */
export function runExpoTool(...commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Creates a directory outside the work tree, which is deleted after the checks. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'dental-design-native-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
