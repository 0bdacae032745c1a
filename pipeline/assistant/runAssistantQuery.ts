import { answerQuestion, type Passage } from '@/lib/assistant/answerQuestion';
import { formatExtract } from '@/lib/assistant/describePassage';

import type { QueryMode, QueryResult } from '../search/queryOutput';

function formatPassage({ document, section, extract }: Passage): QueryResult {
  return {
    type: section.kind === 'principle' ? 'principle' : document.type,
    documentTitle: document.title,
    year: document.year,
    status: document.status,
    sectionNumber: section.number,
    heading: section.heading,
    text: formatExtract(extract),
  };
}

/** Lists the passages that the Assistant screen cites, in its order. */
export const runAssistantQuery: QueryMode = async (library, query, { homeState }) => {
  const { passages, notices } = await answerQuestion(library, query, homeState);
  const results = passages.map(formatPassage);
  return notices.length > 0 ? { results, notices } : { results };
};
