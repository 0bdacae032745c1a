import { z } from 'zod';

import { CITATION_RELATIONS, type CitationRequest } from './citator';
import type { LineRange } from './judgments';

const lineNumberSchema = z.coerce.number().int().positive();
const passageSchema = z
  .object({ firstLine: lineNumberSchema, lastLine: lineNumberSchema })
  .nullable()
  .catch(null);
const citationRequestSchema = z.object({
  relation: z.enum(CITATION_RELATIONS).catch('citedBy'),
  subjectId: z.string().catch(''),
});

export function buildJudgmentHref(caseId: string, passage?: LineRange) {
  const lines = passage && {
    firstLine: String(passage.firstLine),
    lastLine: String(passage.lastLine),
  };
  return { pathname: '/judgment/[caseId]', params: { caseId, ...lines } } as const;
}

/** Route parameters can come from any deep link, so a malformed range is no range. */
export function parsePassageParameters(parameters: unknown): LineRange | null {
  return passageSchema.parse(parameters);
}

export function buildCitationsHref(request: CitationRequest) {
  return { pathname: '/citations', params: request } as const;
}

export function parseCitationParameters(parameters: unknown): CitationRequest {
  return citationRequestSchema.parse(parameters);
}

export function buildTopicHref(qualifiedTopicId: string) {
  const [subjectId = '', topicId = ''] = qualifiedTopicId.split('/');
  return { pathname: '/principles/[subjectId]/[topicId]', params: { subjectId, topicId } } as const;
}
