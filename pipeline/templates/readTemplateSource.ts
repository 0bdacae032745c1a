import { readFileSync } from 'node:fs';
import path from 'node:path';

import { templateSchema } from '@contracts/templates';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

/** A template may override single properties of a part's field, so fields are validated once merged. */
const fieldSourcesSchema = z.record(z.string(), z.record(z.string(), z.unknown())).default({});
export type FieldSources = z.infer<typeof fieldSourcesSchema>;

const partSourceSchema = z.strictObject({ fields: fieldSourcesSchema, body: z.string() });
type PartSource = z.infer<typeof partSourceSchema>;

const templateSourceSchema = templateSchema
  .pick({ title: true, category: true, summary: true, guidance: true, isLargePrint: true })
  .extend({ sources: z.array(z.string()).min(1), ...partSourceSchema.shape });

const INCLUDE_PATTERN = /\{\{> ([a-z-]+)((?: \w+=(?:"[^"]*"|[^\s"}]+))*)\}\}/g;
const ARGUMENT_PATTERN = /(\w+)=(?:"([^"]*)"|(\S+))/g;
const MAXIMUM_INCLUDE_DEPTH = 8;

function readPart(partsDirectory: string, name: string, argumentText: string): PartSource {
  const argumentValues = new Map(
    Array.from(argumentText.matchAll(ARGUMENT_PATTERN), ([, key, quoted, bare]) => [
      key,
      quoted ?? bare,
    ]),
  );
  const text = readFileSync(path.join(partsDirectory, `${name}.yaml`), 'utf8').replace(
    /\$\{(\w+)\}/g,
    (_match, key: string) => {
      const value = argumentValues.get(key);
      if (value === undefined) throw new Error(`Missing argument: part=${name}, argument=${key}`);
      return value;
    },
  );
  return partSourceSchema.parse(parseYaml(text));
}

export function mergeFieldSources(base: FieldSources, overrides: FieldSources): FieldSources {
  const entries = Object.entries(overrides).map(([key, field]) => [
    key,
    { ...base[key], ...field },
  ]);
  return { ...base, ...Object.fromEntries(entries) };
}

function expandIncludes(source: PartSource, partsDirectory: string, depth = 0): PartSource {
  let partFields: FieldSources = {};
  const body = source.body.replace(
    INCLUDE_PATTERN,
    (_match, name: string, argumentText: string) => {
      if (depth === MAXIMUM_INCLUDE_DEPTH) throw new Error(`Circular include: part=${name}`);
      const part = expandIncludes(
        readPart(partsDirectory, name, argumentText),
        partsDirectory,
        depth + 1,
      );
      partFields = mergeFieldSources(part.fields, partFields);
      return part.body.trimEnd();
    },
  );
  return { body, fields: mergeFieldSources(partFields, source.fields) };
}

/** Reads a template's YAML file, with the text and fields of every included part in place. */
export function readTemplateSource(filePath: string) {
  const source = templateSourceSchema.parse(parseYaml(readFileSync(filePath, 'utf8')));
  const partsDirectory = path.join(path.dirname(filePath), 'parts');
  return {
    ...source,
    ...expandIncludes(source, partsDirectory),
    declaredKeys: Object.keys(source.fields),
  };
}
