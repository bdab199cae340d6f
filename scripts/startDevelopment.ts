import { fork, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './expoCli';

const serverDirectory = path.join(ROOT_DIRECTORY, 'server');

if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
  console.error('The server’s packages are missing: run `npm ci --prefix server`.');
  process.exit(1);
}

const server = fork('dev/index.ts', {
  cwd: serverDirectory,
  execArgv: ['--import', 'tsx'],
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
server.on('exit', (exitCode) => {
  process.exitCode ||= exitCode ?? 0;
});
process.on('SIGINT', () => server.kill()).on('SIGTERM', () => server.kill());

// The server sends its port when it is listening. Expo then takes the terminal, for its QR code and keys.
server.once('message', (port) => {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', ...process.argv.slice(2)], {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: String(port) },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    server.kill();
  });
  server.on('exit', () => expo.kill());
});
