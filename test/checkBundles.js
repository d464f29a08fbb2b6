// Exports the web, iOS and Android bundles, and fails if one contains development or test code.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './exportApp.js';

const UNSHIPPED_SOURCE = /(^|\/)(dev|test|e2e|bench|backend)\/|\.test\.js$/;

// hermesc has no Linux Arm build.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const outputDirectory = exportApp({
  name: 'bundles',
  apiUrl: 'https://api.example',
  args: ['--platform', 'all', '--source-maps', ...bytecodeArgs],
});

function listProjectSources(platform) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

for (const platform of ['web', 'ios', 'android']) {
  const sources = listProjectSources(platform);
  const pdfService = platform === 'web' ? 'services/pdf.web.js' : 'services/pdf.js';
  assert.ok(
    sources.some((source) => source.endsWith(pdfService)),
    `${platform} lacks ${pdfService}`,
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
}
