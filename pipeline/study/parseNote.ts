import { z } from 'zod';

import { ContentError } from '../build/contentFiles';

const frontMatterSchema = z.strictObject({
  title: z.string().min(1),
  order: z.coerce.number().int().positive(),
  summary: z.string().min(1),
});

/** Each `body` is in the format that `parseSectionBody` reads, and keeps its link markup. */
type ParsedNote = z.infer<typeof frontMatterSchema> & {
  sections: { heading: string; body: string }[];
};

const FRONT_MATTER_PATTERN = /^---\n(.*?)\n---\n(.*)$/s;
const FIELD_PATTERN = /^([^:\n]+):(.*)$/gm;
const SECTION_PATTERN = /^## +(.+)$/m;
const TABLE_DELIMITER_ROW_PATTERN = /^\|( *:?-+:? *\|)+$/;

function convertMarkdownToBody(markdown: string): string {
  return markdown
    .split('\n')
    .map((line) => line.trim().replaceAll('\t', ' '))
    .filter((line) => line !== '' && !TABLE_DELIMITER_ROW_PATTERN.test(line))
    .map((line) =>
      line
        .replace(/^- +/, '•\t')
        .replace(/^(\d{1,2}\.) +/, '$1\t')
        .replace(/^### +/, '# '),
    )
    .join('\n');
}

/** Parses a note: front matter, then `##` sections with one block a line. */
export function parseNote(filePath: string, source: string): ParsedNote {
  const text = source.replace(/\r\n?/g, '\n').trim();
  const [, frontMatter, markdown = ''] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (frontMatter === undefined) {
    throw new ContentError(`${filePath}: expected front matter between "---" lines, then text`);
  }
  const fields = [...frontMatter.matchAll(FIELD_PATTERN)].map(([, key, value]) => [
    key,
    value?.trim().replace(/^"(.*)"$/, '$1'),
  ]);
  const result = frontMatterSchema.safeParse(Object.fromEntries(fields));
  if (!result.success) throw new ContentError(`${filePath}: ${z.prettifyError(result.error)}`);

  // Splitting on a capturing pattern alternates bodies and headings.
  const parts = ['Introduction', ...markdown.split(SECTION_PATTERN)];
  const sections: ParsedNote['sections'] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const heading = (parts[index] ?? '').trim();
    const body = convertMarkdownToBody(parts[index + 1] ?? '');
    if (body !== '') sections.push({ heading, body });
    else if (index > 0) throw new ContentError(`${filePath}: empty section: heading=${heading}`);
  }
  return { ...result.data, sections };
}
