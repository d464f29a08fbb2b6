import { once } from 'node:events';
import express from 'express';
import request from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createFakeRecogniser, RECOGNISED_ROWS } from '../../../test/fakeRecogniser.js';
import { HttpError } from '../HttpError.js';
import { createErrorHandler } from '../middleware/errorHandler.js';
import { createTablesRouter } from './tables.js';

const IMAGE = Buffer.from('image bytes');
const COLUMN_CHOICE = { draft: 0, displacement: 2, tpc: 3, lcf: 6, mtc: 4 };

function createTestApp(recogniser = createFakeRecogniser()) {
  return express()
    .use('/tables', createTablesRouter({ recogniser }))
    .use(createErrorHandler({ error: vi.fn() }));
}

function postImage({ recogniser, image = IMAGE, fields = {} } = {}) {
  return request(createTestApp(recogniser))
    .post('/tables/recognise')
    .field(fields)
    .attach('image', image, 'page.jpg');
}

it('responds with the recognised rows', async () => {
  const response = await postImage().expect(200);
  expect(response.body.rows).toMatchObject(RECOGNISED_ROWS);
});

it('responds with no rows for a page without a table', async () => {
  const response = await postImage({ recogniser: createFakeRecogniser({ rows: [] }) }).expect(200);
  expect(response.body).toMatchObject({ rows: [], lcfPrinted: null, columnChoice: null });
});

it('passes the image, lbp and columnChoice to the recogniser', async () => {
  const recogniser = createFakeRecogniser();
  await postImage({
    recogniser,
    fields: { lbp: '177,8', columnChoice: JSON.stringify(COLUMN_CHOICE) },
  });
  expect(recogniser.calls).toEqual([
    { imageBuffer: IMAGE, lbp: 177.8, columnChoice: COLUMN_CHOICE },
  ]);
});

it('treats empty optional fields as absent', async () => {
  const recogniser = createFakeRecogniser();
  await postImage({ recogniser, fields: { lbp: '', columnChoice: '' } });
  expect(recogniser.calls).toEqual([{ imageBuffer: IMAGE }]);
});

it.each([
  ['lbp', 'long'],
  ['lbp', '0'],
  ['lbp', ['180', '190']],
  ['columnChoice', '{'],
  ['columnChoice', JSON.stringify({ draft: 0 })],
  ['columnChoice', JSON.stringify({ ...COLUMN_CHOICE, mtc: -1 })],
  ['columnChoice', JSON.stringify({ ...COLUMN_CHOICE, mtc: COLUMN_CHOICE.tpc })],
])('rejects %s = %j', async (field, value) => {
  const response = await postImage({ fields: { [field]: value } }).expect(400);
  expect(response.body.field).toBe(field);
});

it('rejects a request that is not multipart', async () => {
  const response = await request(createTestApp())
    .post('/tables/recognise')
    .send({ lbp: 180 })
    .expect(400);
  expect(response.body.field).toBe('image');
});

it('rejects a second file', async () => {
  const response = await postImage().attach('image', IMAGE, 'other.jpg').expect(400);
  expect(response.body.field).toBe('image');
});

it('rejects an image over 15 MB', async () => {
  const response = await postImage({ image: Buffer.alloc(15_000_001) }).expect(413);
  expect(response.body).toEqual({ error: 'The picture is larger than 15 MB.', field: 'image' });
});

it('sends Retry-After when the recogniser is busy', async () => {
  const recognise = () => Promise.reject(new HttpError(503, 'Busy', { retryAfterSeconds: 7 }));
  const response = await postImage({ recogniser: { recognise } }).expect(503);
  expect(response.headers['retry-after']).toBe('7');
});

it('aborts recognition when the client disconnects', async () => {
  const clientController = new AbortController();
  const recognise = vi.fn((_, { signal }) => {
    clientController.abort();
    return once(signal, 'abort');
  });
  const server = createTestApp({ recognise }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');

  const body = new FormData();
  body.append('image', new Blob([IMAGE]), 'page.jpg');
  const url = `http://127.0.0.1:${server.address().port}/tables/recognise`;
  await expect(
    fetch(url, { method: 'POST', body, signal: clientController.signal }),
  ).rejects.toThrow();

  await recognise.mock.results[0].value;
  expect(recognise.mock.calls[0][1].signal.aborted).toBe(true);
});
