import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../backend/index.js', import.meta.url));

/**
 * Runs `node backend/index.js` on loopback and resolves once it is listening. With no `port` the
 * system assigns one. `stop(signal)` resolves to the exit code; `getOutput()` returns the log.
 */
export async function startServerProcess({ databaseUrl, port = 0, env = {} }) {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: {
      ...process.env,
      LISTEN_HOST: '127.0.0.1',
      ...env,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      // The port is read from an info-level log entry.
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitCodePromise = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    return exitCode;
  });

  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const listeningPort = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      output += `${line}\n`;
      if (line.includes('"Server listening"')) resolve(JSON.parse(line).port);
    });
    child.once('close', (exitCode) => {
      reject(new Error(`The server exited with code ${exitCode}:\n${output}`));
    });
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCodePromise;
  }

  return {
    url: `http://127.0.0.1:${listeningPort}`,
    pid: child.pid,
    stop,
    getOutput: () => output,
  };
}
