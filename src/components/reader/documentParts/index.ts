import type { DocumentType } from '@contracts/library';

import { CASE_PARTS } from './caseParts';
import { INSTRUMENT_PARTS } from './instrumentParts';
import { NOTE_PARTS } from './noteParts';
import { TERM_PARTS } from './termParts';
import type { DocumentParts } from './types';

export const DOCUMENT_PARTS: Record<DocumentType, DocumentParts> = {
  act: INSTRUMENT_PARTS,
  rule: INSTRUMENT_PARTS,
  case: CASE_PARTS,
  note: NOTE_PARTS,
  term: TERM_PARTS,
};
