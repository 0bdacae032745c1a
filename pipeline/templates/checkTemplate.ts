import type { ListField, SimpleField, Template } from '@contracts/templates';

import { createLineField } from '@/lib/drafts/evaluateBody';
import { type BodyNode, parseBody } from '@/lib/drafts/parseBody';
import { validateDraft } from '@/lib/drafts/renderDraft';

type Field = SimpleField | ListField;

const LOOP_VARIABLES = ['@number', '@rank'];
const FIELD_TYPES_BY_FILTER: Record<string, string> = { long: 'date', figures: 'money' };

function findField(fields: Field[], key: string): Field {
  const field = fields.find((candidate) => candidate.key === key);
  if (!field) throw new Error(`Unknown field: key=${key}`);
  return field;
}

function checkNode(node: BodyNode, fields: Field[]): void {
  if (node.kind === 'markup') return;
  if (node.kind === 'sum') return node.operands.forEach(({ key }) => findField(fields, key));
  if (LOOP_VARIABLES.includes(node.key)) return;
  const field = findField(fields, node.key);
  if (node.kind === 'each') {
    const itemFields = field.type === 'list' ? field.itemFields : [createLineField(field)];
    return node.children.forEach((child) => checkNode(child, [...itemFields, ...fields]));
  }
  const { choices = [], terms } = field.type === 'list' ? {} : field;
  if (node.kind === 'if') {
    const unknownValue = node.values?.find(
      (value) => !choices.some((choice) => choice.value === value),
    );
    if (unknownValue) throw new Error(`Unknown choice: key=${node.key}, value=${unknownValue}`);
    return [...node.children, ...node.elseChildren].forEach((child) => checkNode(child, fields));
  }
  const { key, term, filter } = node;
  if (
    term &&
    ![terms, ...choices.map((choice) => choice.terms)].some((candidate) => candidate?.[term])
  )
    throw new Error(`Unknown term: key=${key}, term=${term}`);
  if (filter && FIELD_TYPES_BY_FILTER[filter] !== field.type)
    throw new Error(
      `Filter and field type mismatch: key=${key}, filter=${filter}, type=${field.type}`,
    );
}

/** Throws unless every tag resolves, in every branch, and the worked example could be exported. */
export function checkTemplate(template: Template): void {
  parseBody(template.body).forEach((node) => checkNode(node, template.fields));
  const invalidPaths = validateDraft(template, template.exampleValues).map(({ path }) => path);
  if (invalidPaths.length > 0) throw new Error(`Missing or invalid example: paths=${invalidPaths}`);
}
