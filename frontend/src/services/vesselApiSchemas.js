import {
  HYDRO_COLUMN_NAMES,
  LCF_CONVENTIONS,
  makeOptional,
  timestampSchema,
  vesselSchema,
} from '@quartermean/core';
import * as z from 'zod';

/** Our server always sends `field`, which distinguishes its errors from a gateway's JSON. */
export const errorSchema = z.object({ error: z.string(), field: z.string().nullable() });

export const healthSchema = z.object({ database: z.literal('ok') });

export function createSharedVesselSchema(imo) {
  return vesselSchema.refine((vessel) => vessel.imo === imo, `imo must be ${imo}`);
}

export const revisionListSchema = z.object({
  revisions: z.array(
    z.object({
      revision: z.int32().positive(),
      publishedAt: timestampSchema,
      name: z.string(),
      rowCount: z.int32().positive(),
      minDraft: z.number(),
      maxDraft: z.number(),
    }),
  ),
});

/** A cell that the recogniser could not read is null. */
const cellSchema = z.number().nullable();

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

const recognisedRowSchema = z
  .object({
    ...Object.fromEntries(HYDRO_COLUMN_NAMES.map((column) => [column, cellSchema])),
    lcfAsPrinted: cellSchema.optional(),
    doubtful: z.array(z.string()).default([]),
    box: makeOptional(boxSchema),
    cellBoxes: z.record(z.string(), boxSchema).optional(),
  })
  .transform((row) => ({ ...row, lcfAsPrinted: row.lcfAsPrinted ?? row.lcf }));

export const recognitionSchema = z.object({
  rows: z.array(recognisedRowSchema),
  lcfPrinted: makeOptional(z.enum(LCF_CONVENTIONS)),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()) })).default([]),
  columnChoice: makeOptional(z.record(z.string(), z.int32().nonnegative().nullable())),
  notices: z.array(z.string()).default([]),
  image: z.object({ rotation: z.number() }).default({ rotation: 0 }),
});
