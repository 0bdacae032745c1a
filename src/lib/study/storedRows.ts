import { z } from 'zod';

/** The column's CHECK constraint guarantees that the text is JSON. */
export const jsonColumnSchema = z.string().transform((text): unknown => JSON.parse(text));

/** Leaves out the rows that do not match `schema`. They stay in the database. */
export function parseReadableRows<Row>(schema: z.ZodType<Row>, rows: unknown[]): Row[] {
  return rows.flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}
