import { DEV_DIRECTORY, runExpo } from './expoCli';

runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist'], DEV_DIRECTORY);
console.log('Built the browser preview in dev/dist.');
