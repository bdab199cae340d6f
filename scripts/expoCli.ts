import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** The project uses no Expo account or hosted service, so the CLI needs no internet. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo CLI command and returns its output. Throws when the command fails. */
export function runExpo(args: string[], projectDirectory: string): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
