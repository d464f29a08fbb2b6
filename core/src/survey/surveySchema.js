import * as z from 'zod';
import { LIMITS, RANGES } from '../limits.js';
import { calculateSum } from '../numbers/statistics.js';
import {
  createListSchema,
  createNumberSchema,
  idSchema,
  makeOptional,
  timestampSchema,
} from '../schemaFields.js';
import { tankKindSchema, vesselSchema } from '../vessel/vesselSchema.js';

export const RESULT_FIGURES = [
  'fwdPP',
  'midPP',
  'aftPP',
  'trim',
  'quarterMean',
  'displacement',
  'corr1',
  'corr2',
  'densityCorr',
  'totalDeductibles',
  'netDisplacement',
];

const shortTextSchema = z.string().max(LIMITS.nameLength).default('');
const draftSchema = makeOptional(createNumberSchema(RANGES.draft));
const densitySchema = makeOptional(createNumberSchema(RANGES.density));
const tonnesSchema = makeOptional(createNumberSchema(RANGES.tonnes));
const markSetChoiceSchema = makeOptional(z.literal([1, 2]));

const resultSchema = z.object({
  ...Object.fromEntries(RESULT_FIGURES.map((figure) => [figure, makeOptional(z.number())])),
  outOfRange: z.boolean().default(false),
});

const deductibleSchema = z.object({
  name: shortTextSchema,
  tonnes: tonnesSchema,
  tankKind: tankKindSchema.optional(),
});

/** `value` is in metres in mode 'sounding', in m³ in mode 'volume', and otherwise unused. */
const tankEntrySchema = z.object({
  tankId: idSchema,
  mode: z.enum(['sounding', 'volume', 'empty', 'full']),
  value: makeOptional(createNumberSchema(RANGES.volume)),
  density: densitySchema,
});

const readingSchema = z.object({
  fwdP: draftSchema,
  fwdS: draftSchema,
  midP: draftSchema,
  midS: draftSchema,
  aftP: draftSchema,
  aftS: draftSchema,
  dockDensity: densitySchema,
  deductibles: createListSchema(deductibleSchema, { max: LIMITS.deductibles, noun: 'deductibles' }),
  tankEntries: createListSchema(tankEntrySchema, { max: LIMITS.tanks, noun: 'tanks' }).default([]),
  markSets: z
    .object({ fwd: markSetChoiceSchema, mid: markSetChoiceSchema, aft: markSetChoiceSchema })
    .prefault({}),
  allowReducedMtcSpan: z.boolean().default(false),
  date: makeOptional(z.iso.date()),
  time: makeOptional(z.iso.time({ precision: z.TimePrecision.Minute })),
  seaState: shortTextSchema,
  result: makeOptional(resultSchema),
});

const coordinateSchema = z.number().min(-10_000).max(10_000);
const pointLimit = { min: 1, max: LIMITS.signaturePoints, noun: 'points' };
const strokeSchema = createListSchema(z.tuple([coordinateSchema, coordinateSchema]), pointLimit);

export const signatureSchema = z.object({
  strokes: createListSchema(strokeSchema, pointLimit).refine(
    (strokes) => calculateSum(strokes.map((stroke) => stroke.length)) <= LIMITS.signaturePoints,
    `is limited to ${LIMITS.signaturePoints} points`,
  ),
});

export const logoSchema = z.object({ pngBase64: z.base64().max(LIMITS.logoLength) });

/** Every field beyond the base data model has a default, so a survey without them is valid. */
export const surveySchema = z.object({
  id: idSchema,
  vesselId: idSchema,
  vesselSnapshot: vesselSchema,
  status: z.enum(['draft', 'initialDone', 'complete']).default('draft'),
  initial: readingSchema,
  final: readingSchema,
  options: z
    .object({
      roundToMillimetre: z.boolean().default(false),
      applyListCorrection: z.boolean().default(false),
    })
    .prefault({}),
  cargoName: shortTextSchema,
  shoreFigure: tonnesSchema,
  port: shortTextSchema,
  date: z.iso.date(),
  surveyor: shortTextSchema,
  company: shortTextSchema,
  logo: makeOptional(logoSchema),
  signatoryName: shortTextSchema,
  signatoryRank: shortTextSchema,
  remarks: z.string().max(LIMITS.remarksLength).default(''),
  signatures: z
    .object({ vessel: makeOptional(signatureSchema), surveyor: makeOptional(signatureSchema) })
    .prefault({}),
  fileName: shortTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
