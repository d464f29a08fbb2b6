import * as z from 'zod';
import { isInRange } from './limits.js';
import { describeRange } from './numbers/formatting.js';

export function createNumberSchema(range) {
  return z.number().refine((value) => isInRange(value, range), `must be ${describeRange(range)}`);
}

/**
 * Checks the length first and stops at the first invalid item. z.array reports every item, which
 * takes many seconds for a large malformed input.
 */
export function createListSchema(itemSchema, { min = 0, max, noun }) {
  return z
    .array(z.unknown())
    .min(min, { error: `needs at least ${min} ${noun}`, abort: true })
    .max(max, { error: `is limited to ${max} ${noun}`, abort: true })
    .transform((items, context) => {
      const parsedItems = [];
      for (const item of items) {
        const { data, error } = itemSchema.safeParse(item);
        if (error) {
          const [{ path, message }] = error.issues;
          context.issues.push({ code: 'custom', path: [parsedItems.length, ...path], message });
          return z.NEVER;
        }
        parsedItems.push(data);
      }
      return parsedItems;
    });
}

/** Makes a field nullable and optional; an absent field parses as null. */
export function makeOptional(schema) {
  return schema.nullable().default(null);
}

/** Identifiers are used in storage keys and URLs. The app generates UUIDs. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, 'must be a UUID');

export const timestampSchema = z.iso.datetime({ offset: true });

/**
 * Returns the first issue of a ZodError.
 *
 * @example getFirstIssue(error) // { field: 'rows.3.tpc', message: 'TPC must be positive' }
 */
export function getFirstIssue(error) {
  const [{ path, message }] = error.issues;
  return { field: path.join('.'), message };
}
