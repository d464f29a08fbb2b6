import {
  calculateSurvey,
  memoizeByIdentity,
  omitResults,
  recalculateSurvey,
  surveySchema,
  vesselSchema,
} from '@quartermean/core';
import * as z from 'zod';
import { createChunker } from '../../lib/createChunker.js';
import { ROWS_CODEC } from './rowEncoding.js';

/*
 * A record type defines:
 * - `summarise(record)` and `summarySchema`: what a list shows, readable without any blob;
 * - `encode(record, toBlobKey)` and `decode(data, fromBlobKey)`: the stored form. Both callbacks
 *   take an optional codec and map null to null. `decode` throws if the record is damaged.
 */

const splitIntoChunks = createChunker({ overlap: 0 });

const getTankList = memoizeByIdentity((tanks) => tanks.map(({ calibration, ...tank }) => tank));

function encodeTanks(tanks, toBlobKey) {
  return {
    list: toBlobKey(getTankList(tanks)),
    // One blob each, because Android cannot read back a value over about 2 MB.
    calibrations: tanks.map(({ calibration }) => toBlobKey(calibration)),
  };
}

function decodeTanks({ list, calibrations }, fromBlobKey) {
  return fromBlobKey(list).map((tank, index) => ({
    ...tank,
    calibration: fromBlobKey(calibrations[index]),
  }));
}

function encodeVessel(vessel, toBlobKey) {
  return {
    ...vessel,
    rows: toBlobKey(vessel.rows, ROWS_CODEC),
    tanks: encodeTanks(vessel.tanks, toBlobKey),
  };
}

function decodeVessel(data, fromBlobKey) {
  return {
    ...data,
    rows: fromBlobKey(data.rows, ROWS_CODEC),
    tanks: decodeTanks(data.tanks, fromBlobKey),
  };
}

/** Applies `convertBlob` to the logo and both signatures. */
function convertImages({ logo, signatures }, convertBlob) {
  return {
    logo: convertBlob(logo),
    signatures: {
      vessel: convertBlob(signatures.vessel),
      surveyor: convertBlob(signatures.surveyor),
    },
  };
}

/** Returns `record` itself rather than the parsed copy, so that its blobs keep their identity. */
function validateRecord(schema, record) {
  schema.parse(record);
  return record;
}

export const SURVEY_RECORD = {
  name: 'survey',
  summarySchema: z.object({
    vesselName: z.string(),
    imo: z.string().nullable(),
    port: z.string(),
    date: z.string(),
    status: surveySchema.shape.status,
    cargo: z.number().nullable(),
    createdAt: z.string(),
  }),
  summarise(survey) {
    const { vesselSnapshot, port, date, createdAt } = survey;
    const { status, cargo } = calculateSurvey(survey);
    return {
      vesselName: vesselSnapshot.name,
      imo: vesselSnapshot.imo,
      port,
      date,
      status,
      cargo,
      createdAt,
    };
  },
  encode: (survey, toBlobKey) => ({
    ...omitResults(survey),
    ...convertImages(survey, toBlobKey),
    vesselSnapshot: encodeVessel(survey.vesselSnapshot, toBlobKey),
  }),
  decode(data, fromBlobKey) {
    const vesselSnapshot = decodeVessel(data.vesselSnapshot, fromBlobKey);
    const survey = { ...data, ...convertImages(data, fromBlobKey), vesselSnapshot };
    return recalculateSurvey(validateRecord(surveySchema, survey));
  },
};

const vesselSummary = {
  summarySchema: z.object({
    name: z.string(),
    imo: z.string().nullable(),
    source: vesselSchema.shape.source,
  }),
  summarise: ({ name, imo, source }) => ({ name, imo, source }),
};

export const VESSEL_RECORD = {
  name: 'vessel',
  ...vesselSummary,
  encode: encodeVessel,
  decode: (data, fromBlobKey) => validateRecord(vesselSchema, decodeVessel(data, fromBlobKey)),
};

/** The unsaved state of the vessel editor. Rows are chunked, so editing a cell writes one chunk. */
export const VESSEL_FORM_RECORD = {
  name: 'vesselForm',
  ...vesselSummary,
  encode: (form, toBlobKey) => ({
    ...form,
    rows: splitIntoChunks(form.rows).map(({ rows }) => toBlobKey(rows, ROWS_CODEC)),
    tanks: encodeTanks(form.tanks, toBlobKey),
  }),
  decode: (data, fromBlobKey) => ({
    ...data,
    rows: data.rows.flatMap((blobKey) => fromBlobKey(blobKey, ROWS_CODEC)),
    tanks: decodeTanks(data.tanks, fromBlobKey),
  }),
};

/** The surveyor's name, company and logo, which new surveys start with. */
export const PROFILE_RECORD = {
  name: 'profile',
  summarySchema: z.object({}),
  summarise: () => ({}),
  encode: (profile, toBlobKey) => ({ ...profile, logo: toBlobKey(profile.logo) }),
  decode: (data, fromBlobKey) =>
    validateRecord(surveySchema.pick({ surveyor: true, company: true, logo: true }), {
      ...data,
      logo: fromBlobKey(data.logo),
    }),
};
