import { strFromU8, unzipSync } from 'fflate';

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

function readParagraphText(paragraphXml: string): string {
  return paragraphXml
    .replace(/<w:br\/>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/&(\w+);/g, (_entity, name: string) => CHARACTERS_BY_ENTITY[name] ?? '');
}

export function readDocx(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  const readXml = (name: string) => strFromU8(files[`word/${name}.xml`]!);
  const paragraphs = (readXml('document').match(/<w:p>.*?<\/w:p>/gs) ?? []).map(readParagraphText);
  return { readXml, paragraphs };
}
