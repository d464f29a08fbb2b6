import { expect, test } from 'vitest';
import { resolveApiUrl } from './resolveApiUrl.js';

test.each([
  ['http://localhost:4000', 'workstation.example:8081', 'http://workstation.example:4000'],
  ['http://localhost:4000', undefined, 'http://localhost:4000'],
  ['https://api.example', 'workstation.example:8081', 'https://api.example'],
  [undefined, 'workstation.example:8081', null],
])('resolves %s with the bundle host %s to %s', (configuredUrl, bundleHostUri, expected) => {
  expect(resolveApiUrl(configuredUrl, bundleHostUri)).toBe(expected);
});
