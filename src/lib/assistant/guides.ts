import type { SqlDatabase } from '@/services/types';

export async function getGuideSummary(library: SqlDatabase, sectionId: string) {
  const guide = await library.getFirst<{ summary: string }>(
    'SELECT summary FROM guides WHERE section_id = ?',
    [sectionId],
  );
  return guide?.summary ?? null;
}
