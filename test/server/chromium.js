import which from 'which';

const DEFAULT_EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of CHROMIUM_PATH, or else of the first Chromium on PATH. Throws if none. */
export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executables = CHROMIUM_PATH ? [CHROMIUM_PATH] : DEFAULT_EXECUTABLES;
  const path = executables.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;

  const location = CHROMIUM_PATH ? `at CHROMIUM_PATH (${CHROMIUM_PATH})` : 'on PATH';
  throw new Error(
    `Chromium was not found ${location}.\n` +
      'Install it (Debian: `sudo apt-get install chromium`), or set CHROMIUM_PATH to its executable.',
  );
}
