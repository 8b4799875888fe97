// `npm run ios` and `npm run android`. Further arguments go to the React Native CLI.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { readBuildSettings } from './readBuildSettings.cjs';

const [platform, ...args] = process.argv.slice(2);

function run(command, commandArgs, options) {
  const { status, error } = spawnSync(command, commandArgs, { stdio: 'inherit', ...options });
  if (error) console.error(`"${command}" is not installed. See docs/phone-builds.md.`);
  if (status !== 0) process.exit(status ?? 1);
}

if (platform === 'ios') {
  if (process.platform !== 'darwin') {
    console.error('An iOS build needs a Mac with Xcode. See docs/phone-builds.md.');
    process.exit(1);
  }
  run('bundle', ['install', '--quiet']);
  run('bundle', ['exec', 'pod', 'install'], { cwd: 'ios' });
} else if (!process.env.ANDROID_HOME) {
  console.error('An Android build needs Android Studio, and ANDROID_HOME set to its SDK. See docs/phone-builds.md.');
  process.exit(1);
}

run('react-native', [`run-${platform}`, ...args]);

const backend = new URL(readBuildSettings().BACKEND_URL);
if (platform === 'android' && backend.hostname === 'localhost') {
  // Makes the device's localhost reach this computer, as the iOS simulator's does.
  run(join(process.env.ANDROID_HOME, 'platform-tools/adb'), ['reverse', `tcp:${backend.port}`, `tcp:${backend.port}`]);
}
