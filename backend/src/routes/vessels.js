import { getFirstIssue, isValidImo, vesselSchema } from '@quartermean/core';
import express from 'express';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';
import { MAX_VESSEL_BYTES } from '../limits.js';

const STATUS_BY_OUTCOME = { created: 201, replaced: 200, unchanged: 200, conflict: 409 };

/** At most 9 digits, which fits PostgreSQL's integer type. */
const revisionSchema = z
  .string()
  .regex(/^[1-9]\d{0,8}$/, 'must be a positive integer')
  .transform(Number);

const pathSchema = z.object({
  imo: z.string().refine(isValidImo, 'must be a valid 7-digit IMO number'),
  revision: revisionSchema.optional(),
});

const publishQuerySchema = z.object({
  replace: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(false),
  expectedRevision: revisionSchema.optional(),
});

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { field, message } = getFirstIssue(result.error);
  if (field === '') throw new HttpError(400, message);
  throw new HttpError(400, `${field}: ${message}`, { field });
}

function parseVesselBody(request, imo) {
  if (!request.is('json')) throw new HttpError(415, 'The body must be application/json');
  const vessel = parseInput(vesselSchema, request.body);
  if (vessel.imo !== imo) {
    throw new HttpError(400, `imo: must be ${imo}, as in the path`, { field: 'imo' });
  }
  return vessel;
}

function createAbsentVesselError(imo) {
  return new HttpError(404, `No vessel is published under IMO number ${imo}`, { field: 'imo' });
}

export function createVesselsRouter({ vesselService, publishLimiter }) {
  const router = express.Router();
  const parseJson = express.json({ limit: MAX_VESSEL_BYTES });

  // Clients may store a response but must revalidate its ETag: any vessel can be replaced.
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-cache');
    next();
  });

  router.get('/:imo', async (request, response) => {
    const { imo } = parseInput(pathSchema, request.params);
    const vesselJson = await vesselService.findVesselJson({ imo });
    if (vesselJson === null) throw createAbsentVesselError(imo);
    response.type('json').send(vesselJson);
  });

  router.put('/:imo', publishLimiter, parseJson, async (request, response) => {
    const { imo } = parseInput(pathSchema, request.params);
    const options = parseInput(publishQuerySchema, request.query);
    const vessel = parseVesselBody(request, imo);
    const { outcome, vesselJson } = await vesselService.publishVessel(vessel, options);
    response.status(STATUS_BY_OUTCOME[outcome]).type('json').send(vesselJson);
  });

  router.get('/:imo/revisions', async (request, response) => {
    const { imo } = parseInput(pathSchema, request.params);
    const revisions = await vesselService.listRevisions(imo);
    if (revisions.length === 0) throw createAbsentVesselError(imo);
    response.json({ revisions });
  });

  router.get('/:imo/revisions/:revision', async (request, response) => {
    const { imo, revision } = parseInput(pathSchema, request.params);
    const vesselJson = await vesselService.findVesselJson({ imo, revision });
    if (vesselJson === null) {
      throw new HttpError(404, `Vessel ${imo} has no revision ${revision}`, { field: 'revision' });
    }
    response.type('json').send(vesselJson);
  });

  return router;
}
