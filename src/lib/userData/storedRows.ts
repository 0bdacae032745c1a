import { z } from 'zod';

/** A CHECK constraint or the query's `json_valid` must guarantee that the text is JSON. */
export const jsonColumnSchema = z.string().transform((text): unknown => JSON.parse(text));

/** Leaves out the rows that do not match `schema`. They stay in the database. */
export function parseReadableRows<Row>(schema: z.ZodType<Row>, rows: unknown[]): Row[] {
  return rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
