import {
  RANGES,
  describeRange,
  getFirstIssue,
  isInRange,
  isValidImo,
  vesselSchema,
} from '@quartermean/core';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';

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

const getEntries = (value) => (Array.isArray(value) ? value.entries() : []);

function createInputError({ field, message }) {
  if (field === '') return new HttpError(400, message);
  return new HttpError(400, `${field}: ${message}`, { field });
}

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw createInputError(getFirstIssue(result.error));
  return result.data;
}

/**
 * Throws at the first invalid tank volume. zod would build an issue for every one, and a body can
 * hold millions, which blocks the event loop for many seconds.
 */
function checkTankVolumes(body) {
  for (const [tankIndex, tank] of getEntries(body.tanks)) {
    for (const [rowIndex, row] of getEntries(tank?.calibration?.volumes)) {
      for (const [trimIndex, volume] of getEntries(row)) {
        if (typeof volume === 'number' && isInRange(volume, RANGES.volume)) continue;
        throw createInputError({
          field: `tanks.${tankIndex}.calibration.volumes.${rowIndex}.${trimIndex}`,
          message: `must be ${describeRange(RANGES.volume)}`,
        });
      }
    }
  }
}

export function parsePath(request) {
  return parseInput(pathSchema, request.params);
}

export function parsePublishQuery(request) {
  return parseInput(publishQuerySchema, request.query);
}

export function parseVesselBody(request, imo) {
  if (request.body === undefined) throw new HttpError(415, 'The body must be application/json');
  checkTankVolumes(request.body);
  const vessel = parseInput(vesselSchema, request.body);
  if (vessel.imo !== imo) {
    throw createInputError({ field: 'imo', message: `must be ${imo}, as in the path` });
  }
  return vessel;
}
