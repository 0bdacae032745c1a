import type { SharingService } from '@/services/types';

import { PAGE_MARGIN_POINTS } from './documentModel';
import { type Draft, getDraftTitle } from './drafts';
import { renderDraft } from './renderDraft';
import { writeHtml } from './writeHtml';

export type ExportFormat = 'docx' | 'pdf';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
/** At 4 bytes a code point, this stays within the 255 bytes that file systems allow. */
const MAXIMUM_NAME_CODE_POINTS = 60;

export function buildFileName(title: string, format: ExportFormat): string {
  const safeTitle = title.replace(/[/\\:*?"<>|]+/g, '-').replace(/^[.\s-]+/, '');
  const baseName = Array.from(safeTitle).slice(0, MAXIMUM_NAME_CODE_POINTS).join('');
  return `${baseName.replace(/[.\s-]+$/, '') || 'Draft'}.${format}`;
}

/** Writes the file and opens the share sheet. `draft` must have passed `validateDraft`. */
export async function exportDraft(sharing: SharingService, draft: Draft, format: ExportFormat) {
  const { document } = renderDraft(draft.template, draft.values);
  const title = getDraftTitle(draft);
  const fileName = buildFileName(title, format);
  if (format === 'pdf') {
    const html = writeHtml(document, title);
    return sharing.sharePdf({ fileName, html, marginPoints: PAGE_MARGIN_POINTS });
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the docx package out of start-up.
  const { writeDocx } = require('./writeDocx') as typeof import('./writeDocx');
  const bytes = await writeDocx(document, title);
  return sharing.shareFile({ fileName, mimeType: DOCX_MIME_TYPE, bytes });
}
