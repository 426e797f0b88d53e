import { execFileSync } from 'node:child_process';
import path from 'node:path';

const EXPO_CLI = path.resolve('node_modules/expo/bin/cli');

/** Runs the Expo CLI offline in workingDirectory. Throws with its output when it fails. */
export function runExpo(cliArguments: readonly string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
