import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { buildEditorialCitation, type CitationBuilder } from '@/lib/reader/citation';

import { getCase, getStanding } from './caseRecords';
import { formatDecisionDate, listStandingLabels } from './labels';

/** Gives only the citations that the source shows, followed by any limit on the authority. */
export const buildCaseCitation: CitationBuilder = async (library, target) => {
  const { document, section } = target;
  const record = await getCase(library, document.id);
  const standing = await getStanding(library, document.id, section?.id ?? null);
  const limits = standing ? listStandingLabels(standing).map(({ label }) => `[${label}]`) : [];
  const decision = record
    ? [record.appealNumber, COURT_TYPE_LABELS[record.court], formatDecisionDate(record)]
    : [];
  const parts = [
    document.title,
    record?.citations.join('; '),
    `(${decision.filter(Boolean).join(', ')})`,
    ...limits,
  ];
  return buildEditorialCitation(target, {
    reference: parts.filter(Boolean).join(' '),
    passageLabel: 'Model-written summary, not the words of the court:',
  });
};
