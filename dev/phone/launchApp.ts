import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { adb, getAdbPath, tryRunAdbReverse } from '@react-native-community/cli-platform-android';

import { API_PORT, NEWS_PORT } from '../ports';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../packages/mobile');
const REACT_NATIVE_CLI = path.resolve(import.meta.dirname, '../../node_modules/react-native/cli.js');
const METRO_CONFIG_PATH = path.join(import.meta.dirname, 'metro.config.cjs');

function startReactNativeCli(cliArguments: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [REACT_NATIVE_CLI, ...cliArguments], { cwd: APP_DIRECTORY, stdio });
}

const [platform, ...runArguments] = process.argv.slice(2);
if (platform !== 'android' && platform !== 'ios') {
  throw new Error(`platform must be android or ios, received ${String(platform)}`);
}

// Only Metro reads the terminal, for its keyboard shortcuts.
const metro = startReactNativeCli(['start', '--config', METRO_CONFIG_PATH], 'inherit');
const build = startReactNativeCli(
  [`run-${platform}`, '--no-packager', ...runArguments],
  ['ignore', 'inherit', 'inherit'],
);
await once(build, 'exit');

if (build.exitCode !== 0) {
  metro.kill();
  process.exit(1);
}
if (platform === 'android') {
  for (const deviceId of adb.getDevices(getAdbPath())) {
    tryRunAdbReverse(API_PORT, deviceId);
    tryRunAdbReverse(NEWS_PORT, deviceId);
  }
}
console.log(`The app calls the dev server on port ${API_PORT}. Start it with npm run dev in another terminal.`);
