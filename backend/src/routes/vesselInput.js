import { getFirstIssue, isValidImo, vesselSchema } from '@quartermean/core';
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

function createInputError({ field, message }) {
  if (field === '') return new HttpError(400, message);
  return new HttpError(400, `${field}: ${message}`, { field });
}

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw createInputError(getFirstIssue(result.error));
  return result.data;
}

export function parsePath(request) {
  return parseInput(pathSchema, request.params);
}

export function parsePublishQuery(request) {
  return parseInput(publishQuerySchema, request.query);
}

export function parseVesselBody(request, imo) {
  if (request.body === undefined) throw new HttpError(415, 'The body must be application/json');
  const vessel = parseInput(vesselSchema, request.body);
  if (vessel.imo !== imo) {
    throw createInputError({ field: 'imo', message: `must be ${imo}, as in the path` });
  }
  return vessel;
}
