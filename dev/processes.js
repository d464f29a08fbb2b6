import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY_URL = new URL('../backend/index.js', import.meta.url);
const FRONTEND_URL = new URL('../frontend/', import.meta.url);

export function spawnServer({ port, databaseUrl, isLocalhostOnly }) {
  return spawn(process.execPath, [fileURLToPath(SERVER_ENTRY_URL)], {
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      ...(isLocalhostOnly && { LISTEN_HOST: '127.0.0.1' }),
      PORT: String(port),
      DATABASE_URL: databaseUrl,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export function spawnExpo({ port, apiUrl, isLocalhostOnly, shouldClearCache }) {
  const cliPath = createRequire(FRONTEND_URL).resolve('expo/bin/cli');
  const args = [cliPath, 'start', '--port', String(port)];
  if (isLocalhostOnly) args.push('--localhost');
  if (shouldClearCache) args.push('--clear');

  return spawn(process.execPath, args, {
    cwd: FRONTEND_URL,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without this, Expo broadcasts DHCP and Bonjour on the LAN even with --localhost.
      ...(isLocalhostOnly && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    // Expo's keyboard commands need a terminal.
    stdio: [process.stdin.isTTY ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
}
