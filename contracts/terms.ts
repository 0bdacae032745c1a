import { z } from 'zod';

/** A file under content/terms. A definition may hold `[[link|text]]`, and one paragraph a line. */
export const termFileSchema = z.strictObject({
  category: z.string().min(1),
  terms: z.array(
    z.strictObject({ term: z.string().trim().min(1), definition: z.string().trim().min(20) }),
  ),
});

/** The last part of the section id of a term's written definition. */
export const WRITTEN_DEFINITION_SLUG = 'definition';
