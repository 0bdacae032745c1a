import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DraftValues, SimpleField, Template } from '@contracts/templates';

import type { Block } from '@/lib/drafts/documentModel';
import { renderDraft, validateDraft } from '@/lib/drafts/renderDraft';
import { filterTemplates } from '@/lib/drafts/templates';
import { writeDocx } from '@/lib/drafts/writeDocx';

import { compileTemplates } from '../../../pipeline/templates/compileTemplates';
import { readDocx } from '../../support/readDocx';
import { listContentTemplates } from '../../support/seedDrafts';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

const UNRENDERED_MARKUP_PATTERN = /\{\{|\}\}|\$\{|\*\*| :: |undefined|^(?:[#^=>|+@]+|1\.|a\.) /;
const SAMPLE_TEXTS: Partial<Record<SimpleField['type'], string>> = {
  date: '2027-03-05',
  number: '2',
  money: '5000',
  toggle: 'yes',
};

const getText = ({ runs, trailingRuns = [] }: Block) =>
  [...runs, ...trailingRuns].map(({ text }) => text).join('');
const getSampleText = (field: SimpleField) =>
  field.choices?.[0]?.value ?? SAMPLE_TEXTS[field.type] ?? `Sample ${field.key}`;

/** Every field filled, then once more for each choice and for each optional field left empty. */
function listVariants({ fields }: Template): DraftValues[] {
  const values: DraftValues = {};
  for (const field of fields) {
    values[field.key] =
      field.type === 'list'
        ? Array(2).fill(
            Object.fromEntries(
              field.itemFields.map((itemField) => [itemField.key, getSampleText(itemField)]),
            ),
          )
        : getSampleText(field);
  }
  const changes = fields.flatMap((field) => [
    ...(field.type === 'choice' ? (field.choices ?? []) : []).map(({ value }) => ({
      [field.key]: value,
    })),
    ...(field.isRequired ? [] : [{ [field.key]: '' }]),
  ]);
  return [values, ...changes.map((change) => ({ ...values, ...change }))];
}

test('the library has 40 templates', () => expect(listContentTemplates()).toHaveLength(40));

test.each([
  ['divorce', 'divorce-petition'],
  ['exparte', 'motion-ex-parte'],
  ['Motions', 'motion-on-notice'],
  ['witness', 'witness-statement'],
  ['7 days notice', 'notice-of-intention-to-recover-possession'],
  ['AGM', 'notice-of-general-meeting'],
])('a search for %s finds %s', (searchText, expectedId) => {
  const matches = filterTemplates(listContentTemplates(), searchText);
  expect(matches.map(({ id }) => id)).toContain(expectedId);
});

describe.each(listContentTemplates())('$id', (template) => {
  test('exports a DOCX whose text is that of the preview', async () => {
    const { document } = renderDraft(template, template.exampleValues);
    const { paragraphs } = readDocx(await writeDocx(document, template.title));
    expect(paragraphs).toEqual(document.blocks.map(getText));
  });

  test('renders every variant with no missing value and no unrendered markup', () => {
    for (const values of listVariants(template)) {
      const { blocks } = renderDraft(template, values).document;
      expect(validateDraft(template, values)).toEqual([]);
      expect(blocks.flatMap(({ runs }) => runs).filter(({ isMissing }) => isMissing)).toEqual([]);
      expect(
        blocks.map(getText).filter((text) => text === '' || UNRENDERED_MARKUP_PATTERN.test(text)),
      ).toEqual([]);
    }
  });

  test('writes every text that the form asks for into the DOCX', async () => {
    const [values] = listVariants(template) as [DraftValues];
    const { document, activeFields } = renderDraft(template, values);
    const text = readDocx(await writeDocx(document, template.title)).paragraphs.join('\n');
    const textKeys = activeFields
      .flatMap((field): SimpleField[] => (field.type === 'list' ? field.itemFields : [field]))
      .filter(({ type }) => type === 'text' || type === 'multiline')
      .map(({ key }) => key);
    expect(textKeys.filter((key) => !text.includes(`Sample ${key}`))).toEqual([]);
  });

  test('blocks the export of an empty form', () => {
    expect(validateDraft(template, {}).length).toBeGreaterThan(0);
  });
});

test.each([
  ['{{name}} {{other}}', 'Unknown field: key=other'],
  ['{{#if name}}', 'Unclosed block'],
  ['{{#if name=x}}{{/if}}', 'Unknown choice: key=name, value=x'],
  ['{{name|long}}', 'Filter and field type mismatch'],
  ['No tags', 'Unused fields: keys=name'],
  ['{{name}} {{counselName}}', 'Missing or invalid example: paths=counselName'],
  ['{{name}} {{> loop}}', 'Circular include: part=loop'],
])('the build rejects the body %s', (body, expectedMessage) => {
  const directory = createTemporaryDirectory();
  const fields = { name: { label: 'Name', type: 'text', example: 'Ada' } };
  const source = {
    title: 'T',
    category: 'C',
    summary: 'S',
    guidance: [],
    sources: ['act'],
    fields,
    body,
  };
  mkdirSync(path.join(directory, 'parts'));
  writeFileSync(path.join(directory, 'parts/loop.yaml'), 'body: "{{> loop}}"');
  writeFileSync(path.join(directory, '01-sample.yaml'), JSON.stringify(source));
  expect(() => compileTemplates(directory)).toThrow(expectedMessage);
});
