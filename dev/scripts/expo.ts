import { execa } from 'execa';
import { ROOT } from './paths';

/** Runs Expo's command line without its calls to the internet. Give it the project as `cwd`. */
export const runOffline = execa({
  preferLocal: true,
  localDir: ROOT,
  stdin: 'ignore',
  all: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
});
