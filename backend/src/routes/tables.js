import { describeRange, HYDRO_COLUMN_NAMES, parseNumberInput, RANGES } from '@quartermean/core';
import { Router } from 'express';
import multer from 'multer';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';

const MAX_IMAGE_MEGABYTES = 15;

// Memory storage: a photograph is never written to disk.
const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_IMAGE_MEGABYTES * 1e6, files: 1, fields: 8, fieldSize: 1000 },
}).single('image');

const columnChoiceSchema = z
  .record(z.enum(HYDRO_COLUMN_NAMES), z.int().nonnegative())
  .refine((choice) => new Set(Object.values(choice)).size === HYDRO_COLUMN_NAMES.length);

function createMissingImageError() {
  return new HttpError(400, 'Send one picture as the multipart field "image".', { field: 'image' });
}

function receiveUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      const message = `The picture is larger than ${MAX_IMAGE_MEGABYTES} MB.`;
      next(new HttpError(413, message, { field: 'image' }));
    } else if (error || !request.file) {
      next(createMissingImageError());
    } else {
      next();
    }
  });
}

function parseLbp(text = '') {
  const { status, value } = typeof text === 'string' ? parseNumberInput(text, RANGES.lbp) : {};
  if (status === 'empty') return undefined;
  if (status === 'valid') return value;
  throw new HttpError(400, `lbp must be ${describeRange(RANGES.lbp)}.`, { field: 'lbp' });
}

function parseColumnChoice(text = '') {
  if (text === '') return undefined;
  try {
    return columnChoiceSchema.parse(JSON.parse(text));
  } catch {
    const names = HYDRO_COLUMN_NAMES.join(', ');
    const message = `columnChoice must be JSON with a different column index for each of ${names}.`;
    throw new HttpError(400, message, { field: 'columnChoice' });
  }
}

export function createTablesRouter({ recogniser }) {
  const router = Router();

  router.post('/recognise', receiveUpload, async (request, response) => {
    const lbp = parseLbp(request.body.lbp);
    const columnChoice = parseColumnChoice(request.body.columnChoice);

    const abortController = new AbortController();
    const { signal } = abortController;
    if (response.closed) return;
    response.on('close', () => abortController.abort());

    try {
      response.json(await recogniser.recognise(request.file.buffer, { lbp, columnChoice, signal }));
    } catch (error) {
      // A disconnected client is not a server error, and cannot be answered.
      if (!signal.aborted) throw error;
    }
  });

  return router;
}
