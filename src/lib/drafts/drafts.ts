import {
  type DraftValues,
  draftValuesSchema,
  type Template,
  templateSchema,
} from '@contracts/templates';

import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { SqlDatabase } from '@/services/types';

import { cleanSingleLineText } from './fieldValues';
import { renderDraft } from './renderDraft';

export type Draft = { id: string; title: string; template: Template; values: DraftValues };

export type DraftSummary = {
  id: string;
  title: string;
  /** Null when the stored template is unreadable. */
  templateTitle: string | null;
  /** "A v B", from the first party on each side. Null without a filled civil or criminal caption. */
  parties: string | null;
  updatedEpochMs: number;
};

export type DraftRow = {
  id: string;
  title: string;
  template: string;
  field_values: string;
  created_at: number;
  updated_at: number;
};

export function getDraftTitle({ title, template }: Draft): string {
  return cleanSingleLineText(title) || template.title;
}

/** Returns an SQL expression that is NULL when the value at either JSON path is empty. */
function buildPartiesExpression(...paths: [string, string]): string {
  return paths
    .map((path) => `nullif(trim(field_values ->> '$.${path}'), '')`)
    .join(" || ' v ' || ");
}

export function listDrafts(userDatabase: SqlDatabase): Promise<DraftSummary[]> {
  return userDatabase.getAll(
    `SELECT id, title, updated_at AS updatedEpochMs,
       CASE WHEN json_valid(field_values) THEN coalesce(
         ${buildPartiesExpression('claimants[0].item', 'defendants[0].item')},
         ${buildPartiesExpression('complainant', 'criminalDefendants[0].item')}) END AS parties,
       CASE WHEN json_valid(template) THEN CAST(template ->> 'title' AS TEXT) END AS templateTitle
     FROM drafts ORDER BY updated_at DESC, rowid DESC`,
  );
}

function getDraftRow(userDatabase: SqlDatabase, id: string) {
  return userDatabase.getFirst<DraftRow>('SELECT * FROM drafts WHERE id = ?', [id]);
}

export async function getDraft(userDatabase: SqlDatabase, id: string): Promise<Draft | null> {
  const row = await getDraftRow(userDatabase, id);
  if (row === null) return null;
  try {
    const template = templateSchema.parse(JSON.parse(row.template));
    const values = draftValuesSchema.parse(JSON.parse(row.field_values));
    // Throws here, and not in the editor, when the stored body is malformed.
    renderDraft(template, values);
    return { id, title: row.title, template, values };
  } catch (error) {
    throw new UserFacingError(
      `Unreadable draft: id=${id}`,
      'This draft is damaged and can’t be opened.',
      { cause: error },
    );
  }
}

/** Inserts the draft, or updates its title and values. Its template never changes. */
export async function saveDraft(userDatabase: SqlDatabase, draft: Draft, nowEpochMs: number) {
  await userDatabase.run(
    `INSERT INTO drafts (id, title, template, field_values, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, field_values = excluded.field_values, updated_at = excluded.updated_at`,
    [
      draft.id,
      getDraftTitle(draft),
      JSON.stringify(draft.template),
      JSON.stringify(draft.values),
      nowEpochMs,
      nowEpochMs,
    ],
  );
}

export async function duplicateDraft(
  userDatabase: SqlDatabase,
  sourceId: string,
  copy: { id: string; nowEpochMs: number },
) {
  await userDatabase.run(
    `INSERT INTO drafts (id, title, template, field_values, created_at, updated_at)
     SELECT ?, title || ' (copy)', template, field_values, ?, ? FROM drafts WHERE id = ?`,
    [copy.id, copy.nowEpochMs, copy.nowEpochMs, sourceId],
  );
}

/** Returns the deleted row, which `restoreDraft` inserts again. */
export async function deleteDraft(userDatabase: SqlDatabase, id: string): Promise<DraftRow | null> {
  const row = await getDraftRow(userDatabase, id);
  await userDatabase.run('DELETE FROM drafts WHERE id = ?', [id]);
  return row;
}

export async function restoreDraft(userDatabase: SqlDatabase, row: DraftRow) {
  await userDatabase.run(
    `INSERT OR IGNORE INTO drafts (id, title, template, field_values, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [row.id, row.title, row.template, row.field_values, row.created_at, row.updated_at],
  );
}
