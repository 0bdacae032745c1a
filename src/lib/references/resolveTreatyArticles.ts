import type { Section } from '@contracts/library';

import { SECTION_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { formatProvision, normalizeNumber, type ProvisionMention } from './findProvisions';
import type { DirectoryEntry } from './instrumentDirectory';
import { listLinkedDocuments, MAXIMUM_TARGET_COUNT, type ReferenceAnswer } from './referenceAnswer';

/** `section` is the schedule, cut down to the article and labelled as it. */
type Article = { number: string; printedName: string; section: Section };

/** A line that opens an article. One that cites an article continues with a comma or in lower case. */
const ARTICLE_HEADING_PATTERN =
  /^\t*(?:# )?((?:Article|ARTICLE) (\d+|[IVXL]+))\b(?!(?: ?\(\w+\))* ?(?:[,;]|[a-z]))[ .:–—-]*/gm;

function listArticles(schedule: Section): Article[] {
  const headings = [...schedule.body.matchAll(ARTICLE_HEADING_PATTERN)];
  return headings.map((heading, index) => {
    const [headingText, printedName = '', numeral = ''] = heading;
    const body = schedule.body.slice(
      heading.index + headingText.length,
      headings[index + 1]?.index,
    );
    return {
      number: normalizeNumber(numeral),
      printedName,
      section: {
        ...schedule,
        label: `${schedule.label.replace(/,.*| \(continued\)/, '')}, Article ${numeral}`,
        body: body.trim(),
      },
    };
  });
}

/** Replaces "articles 4-6" with its three articles. */
function listArticleNumbers(provisions: ProvisionMention[]): string[] {
  return provisions.flatMap(({ number, isRangeEnd }, index) => {
    const firstNumber = Number(provisions[index - 1]?.number) + 1;
    const innerCount = isRangeEnd
      ? Math.min(Number(number) - firstNumber, MAXIMUM_TARGET_COUNT)
      : 0;
    const innerNumbers = Array.from({ length: innerCount }, (_, offset) => firstNumber + offset);
    return [...innerNumbers, number].map(String);
  });
}

/**
 * Finds the articles of a treaty in the schedules to its Act. Returns null when the schedules of
 * `candidates` are not divided into articles.
 */
export async function resolveTreatyArticles(
  library: SqlDatabase,
  candidates: DirectoryEntry[],
  provisions: ProvisionMention[],
): Promise<ReferenceAnswer | null> {
  const schedules = await library.getAll<Section>(
    `SELECT ${SECTION_COLUMNS} FROM sections
     WHERE document_id IN (SELECT value FROM json_each(?)) AND kind = 'schedule' ORDER BY position`,
    [JSON.stringify(candidates.map(({ document }) => document.id))],
  );
  const articles = schedules.flatMap(listArticles);
  if (articles.length === 0) return null;

  const numbers = listArticleNumbers(provisions).slice(0, MAXIMUM_TARGET_COUNT);
  const matches = articles.filter(({ number }) => numbers.includes(number));
  const missingNumbers = numbers.filter(
    (number) => !matches.some((match) => match.number === number),
  );
  const targets = candidates.flatMap(({ document }) =>
    matches
      .filter(({ section }) => section.documentId === document.id)
      .map(({ section, printedName }) => ({
        document,
        section,
        pinpoint: null,
        highlight: printedName,
      })),
  );
  return {
    targets: targets.slice(0, MAXIMUM_TARGET_COUNT),
    isAmbiguous: matches.length > numbers.length - missingNumbers.length,
    gaps: missingNumbers.map((number) => ({
      kind: 'provision',
      label: formatProvision({ unit: 'article', order: null, number, pinpoint: '' }),
      documents: listLinkedDocuments(candidates),
    })),
  };
}
