import type { SimpleField } from '@contracts/templates';

import type { SqlDatabase } from '@/services/types';

export type CounselDetails = Record<string, string>;

/** Any template may use these fields without declaring them. */
export const COUNSEL_FIELDS: SimpleField[] = [
  {
    key: 'counselName',
    label: 'Counsel’s name',
    type: 'text',
    isRequired: true,
    hint: 'The individual lawyer who signs, not the firm.',
  },
  { key: 'counselEnrolment', label: 'Enrolment number', type: 'text', isRequired: false },
  { key: 'counselFirm', label: 'Firm', type: 'text', isRequired: false },
  { key: 'counselAddress', label: 'Counsel’s address', type: 'text', isRequired: true },
  { key: 'counselPhone', label: 'Telephone', type: 'text', isRequired: false },
  { key: 'counselEmail', label: 'Email', type: 'text', isRequired: false },
];

export async function getCounselDetails(userDatabase: SqlDatabase): Promise<CounselDetails> {
  const rows = await userDatabase.getAll<{ key: string; value: string }>(
    'SELECT key, value FROM counsel_details',
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** Leaves the details that `details` does not name as they are. */
export async function saveCounselDetails(
  userDatabase: SqlDatabase,
  details: CounselDetails,
  nowEpochMs: number,
) {
  await userDatabase.run(
    `INSERT OR REPLACE INTO counsel_details (key, value, updated_at)
     SELECT key, value, ? FROM json_each(?)`,
    [nowEpochMs, JSON.stringify(details)],
  );
}
