import path from 'node:path';

import { type Template, templateSchema } from '@contracts/templates';
import { z } from 'zod';

import { COUNSEL_FIELDS } from '@/lib/drafts/counsel';
import { type BodyNode, parseBody } from '@/lib/drafts/parseBody';

import { type ContentFile, listFiles, throwContentErrors } from '../build/contentFiles';
import { checkTemplate } from './checkTemplate';
import { type FieldSources, mergeFieldSources, readTemplateSource } from './readTemplateSource';

const COUNSEL_GROUP = 'Counsel';
const COUNSEL_SOURCES: FieldSources = Object.fromEntries(
  COUNSEL_FIELDS.map((field) => [field.key, { ...field, scope: 'counsel', group: COUNSEL_GROUP }]),
);

/**
 * Maps each key to the named part that first uses it, in the order of first use. A key that is used
 * inside a loop follows the rest of its part, so that it does not come between two lists.
 */
function mapKeysToPartNames(body: string): Map<string, string> {
  const references: { key: string; partName: string; sortOrder: number }[] = [];
  let partName = 'Details';
  let partCount = 0;
  function visitNode(node: BodyNode, isInLoop: boolean) {
    if (node.kind === 'markup') {
      for (const [, name = ''] of node.text.matchAll(/^@ (.+)$/gm)) {
        partName = name;
        partCount += 1;
      }
      return;
    }
    for (const { key } of node.kind === 'sum' ? node.operands : [node])
      references.push({ key, partName, sortOrder: partCount * 2 + (isInLoop ? 1 : 0) });
    if (node.kind === 'each') node.children.forEach((child) => visitNode(child, true));
    if (node.kind === 'if')
      [...node.children, ...node.elseChildren].forEach((child) => visitNode(child, isInLoop));
  }
  parseBody(body).forEach((node) => visitNode(node, false));

  const partNamesByKey = new Map<string, string>();
  for (const { key, partName: name } of references.sort(
    (first, second) => first.sortOrder - second.sortOrder,
  ))
    if (!partNamesByKey.has(key)) partNamesByKey.set(key, name);
  return partNamesByKey;
}

/** A list without `itemFields` has one, `item`, and its example is a list of strings. */
function expandListShorthand({
  itemType = 'multiline',
  ...field
}: FieldSources[string]): FieldSources[string] {
  if (field.type !== 'list' || field.itemFields) return field;
  return {
    ...field,
    itemFields: [{ key: 'item', label: field.itemLabel, type: itemType }],
    example: (field.example as string[] | undefined)?.map((item) => ({ item })),
  };
}

function compileTemplate(filePath: string): Template {
  const { declaredKeys, sources, ...source } = readTemplateSource(filePath);
  const fieldSources = mergeFieldSources(COUNSEL_SOURCES, source.fields);
  const partNamesByKey = mapKeysToPartNames(source.body);
  const unusedKeys = declaredKeys.filter((key) => !partNamesByKey.has(key));
  if (unusedKeys.length > 0) throw new Error(`Unused fields: keys=${unusedKeys}`);

  const counselKeys = Object.keys(COUNSEL_SOURCES);
  const orderedKeys = [
    ...[...partNamesByKey.keys()].filter(
      (key) => key in fieldSources && !counselKeys.includes(key),
    ),
    ...counselKeys.filter((key) => partNamesByKey.has(key)),
  ];
  const exampleValues: Record<string, unknown> = {};
  const fields = orderedKeys.map((key) => {
    const { example, ...field } = expandListShorthand(fieldSources[key] ?? {});
    const exampleValue = example ?? field.defaultValue;
    if (exampleValue !== undefined) exampleValues[key] = exampleValue;
    return { key, group: partNamesByKey.get(key), ...field };
  });
  const groups = fields.map(({ group }) => group);
  fields.sort((first, second) => groups.indexOf(first.group) - groups.indexOf(second.group));

  const template = templateSchema.parse({
    ...source,
    id: path.basename(filePath, '.yaml').replace(/^\d+-/, ''),
    sources: sources.map((link) => ({ link, label: link, heading: '' })),
    fields,
    exampleValues,
  });
  checkTemplate(template);
  return template;
}

/** Compiles `<position>-<id>.yaml` files. Each source is labelled with its link until it is resolved. */
export function compileTemplates(directory: string): ContentFile<Template>[] {
  const errorMessages: string[] = [];
  const files = listFiles(directory)
    .filter((filePath) => path.dirname(filePath) === directory && filePath.endsWith('.yaml'))
    .flatMap((filePath) => {
      try {
        return [{ filePath, value: compileTemplate(filePath) }];
      } catch (error) {
        const cause =
          error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
        errorMessages.push(`${filePath}: ${cause}`);
        return [];
      }
    });
  throwContentErrors(errorMessages);
  return files;
}
