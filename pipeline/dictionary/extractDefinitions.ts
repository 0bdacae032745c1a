export type StatutoryDefinition = {
  /** Without a leading article: "Minister" for "the Minister". */
  term: string;
  /** The provision's own lines, in the section body format. */
  body: string;
  /** The opening words that say where the definition applies: "In this Part—". */
  scope: string;
};

type BodyLine = { depth: number; marker: string | undefined; text: string; source: string };

const LINE_PATTERN = /^(\t*)(?:([^\t]+)\t)?(.*)$/;
const QUOTED_TERM = `["“]\\s*(\\p{L}[\\p{L}\\d '’,()/&-]{0,58}[\\p{L}\\d)])\\s*["”]`;
const DEFINING_VERB = '\\b(?:means?|includes?|has|have|is|refers|denotes)\\b';
const DEFINITION_PATTERN = new RegExp(`^${QUOTED_TERM}.{0,160}?${DEFINING_VERB}`, 'u');
const LEADING_ARTICLE_PATTERN = /^(?:an?|the) +(?=\p{L})/iu;
const QUOTATION_START_PATTERN = /^["“'‘]/;
const SCOPE_PATTERN =
  /^(?:In|For (?:the )?purposes? of) (?:this|these|the|subsection|section)\b.{0,160}$/i;
const COMPLETE_ENDING_PATTERN = /[;.](?: (?:and|or))?$/;
/** Another definition that the source runs into the same paragraph. */
const RUN_IN_DEFINITION_PATTERN = /[;.] ?["“][^"”]+["”] (?:means|includes)\b/;

function parseLine(source: string): BodyLine {
  const [, indentation = '', marker, text = ''] = LINE_PATTERN.exec(source) ?? [];
  return { depth: indentation.length, marker, text, source };
}

/** A definition continues through its own paragraphs, closing words and provisos. */
function isDefinitionContinuation(line: BodyLine, opening: BodyLine): boolean {
  if (line.marker === undefined && QUOTATION_START_PATTERN.test(line.text)) return false;
  return line.depth > opening.depth || (line.depth === opening.depth && line.marker === undefined);
}

/** Lists the definitions in a section. One whose end is uncertain is left out, never cut short. */
export function extractDefinitions(sectionBody: string): StatutoryDefinition[] {
  const lines = sectionBody.split('\n').map(parseLine);
  const definitions: StatutoryDefinition[] = [];
  let scope = '';

  lines.forEach((opening, index) => {
    if (SCOPE_PATTERN.test(opening.text)) scope = opening.text;
    const [, term] = DEFINITION_PATTERN.exec(opening.text) ?? [];
    if (term === undefined) return;

    const followingLines = lines.slice(index + 1);
    const endIndex = followingLines.findIndex((line) => !isDefinitionContinuation(line, opening));
    const ownLines = endIndex === -1 ? followingLines : followingLines.slice(0, endIndex);
    const body = [opening.text, ...ownLines.map((line) => line.source.slice(opening.depth))].join(
      '\n',
    );
    if (COMPLETE_ENDING_PATTERN.test(body) && !RUN_IN_DEFINITION_PATTERN.test(body)) {
      definitions.push({ term: term.replace(LEADING_ARTICLE_PATTERN, ''), body, scope });
    }
  });
  return definitions;
}
