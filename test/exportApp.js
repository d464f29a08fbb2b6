import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const FRONTEND_DIRECTORY = fileURLToPath(new URL('../frontend/', import.meta.url));
const EXPO_CLI_PATH = createRequire(FRONTEND_DIRECTORY).resolve('expo/bin/cli');

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(args, env = {}) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: FRONTEND_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
}

/** Builds production bundles into frontend/.build/`name`, and returns that directory. */
export function exportApp({ name, apiUrl, args }) {
  const outputDirectory = `${FRONTEND_DIRECTORY}.build/${name}`;
  // Metro caches inlined environment variables, hence --clear.
  runExpo(['export', '--clear', '--output-dir', outputDirectory, ...args], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return outputDirectory;
}
