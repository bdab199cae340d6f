import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];

/** Returns the project's own modules in a bundle, as paths from the repository root. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .filter((source) => !source.includes('node_modules'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(
  ['export', ...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps', ...bytecodeArgs],
  ROOT_DIRECTORY,
);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  assert.ok(modules.includes('/index.ts'), `the bundle lacks the production entry: platform=${platform}`);
  const forbiddenModules = modules.filter((source) =>
    /^\/(dev|test|e2e|server(?!\/src\/domain\/))\//.test(source),
  );
  assert.deepEqual(
    forbiddenModules,
    [],
    `the bundle holds development modules: platform=${platform}, modules=${forbiddenModules}`,
  );
  console.log(`${platform}: ${modules.length} project modules, none from dev/`);
}

// Runs every config plugin, as a native build would.
runExpo(['config', '--type', 'introspect'], ROOT_DIRECTORY);
