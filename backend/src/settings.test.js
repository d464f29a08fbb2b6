import { expect, it } from 'vitest';
import { readSettings } from './settings.js';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1:5432/quartermean';

it('needs only DATABASE_URL', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({
    databaseUrl: DATABASE_URL,
    port: 4000,
    corsOrigins: '*',
    trustedProxyCount: 0,
  });
});

it('treats an empty variable as unset', () => {
  expect(readSettings({ DATABASE_URL, PORT: '' }).port).toBe(4000);
});

it('normalises CORS origins to the form that browsers send', () => {
  const CORS_ORIGINS = 'https://App.example.com/, http://localhost:8081';

  expect(readSettings({ DATABASE_URL, CORS_ORIGINS }).corsOrigins).toEqual([
    'https://app.example.com',
    'http://localhost:8081',
  ]);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/quartermean'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', 'app.example.com'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_PUBLISH', '0'],
  ['RECOGNITION_WORKERS', '1.5'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %s', (variable, value) => {
  expect(() => readSettings({ DATABASE_URL, [variable]: value })).toThrow(`${variable}: `);
});

it('keeps the password of an invalid DATABASE_URL out of the error', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/name' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
