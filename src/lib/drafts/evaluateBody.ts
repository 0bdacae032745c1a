import type { DraftValues, ListField, SimpleField, TemplateField } from '@contracts/templates';

import { formatMoney, formatOrdinal, parseMoney, parseNumber } from './amounts';
import { formatValue, isFieldFilled, readFilledItems, readText } from './fieldValues';
import type { BodyNode, Placeholder, SumOperand } from './parseBody';

/** Only `markup` is ever read as layout, so a user's text cannot change the document's structure. */
export type Segment = { kind: 'markup' | 'value' | 'missing'; text: string };

type Field = SimpleField | ListField;

/** The fields in scope: the template's, then those of each enclosing `{{#each}}`. */
type Scope = {
  fields: Field[];
  values: DraftValues;
  parent?: Scope;
  loop?: { index: number; itemCount: number };
};

const BLANK_LINE = '____________________';
const BLANK_LONG_DATE = '______ day of ______________, 20____';

/** The field that `{{item}}` reads when `{{#each}}` runs over the lines of a text. */
export function createLineField({ label, isRequired }: SimpleField): SimpleField {
  return { key: 'item', type: 'text', label, isRequired };
}

function createValue(text: string): Segment {
  return { kind: 'value', text };
}

function createMissingValue(label: string): Segment {
  return { kind: 'missing', text: `[${label}]` };
}

function joinWithAnd(texts: string[]): string {
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}

function evaluateLoopVariable(key: string, { index, itemCount }: NonNullable<Scope['loop']>) {
  if (key === '@number') return createValue(String(index + 1));
  return createValue(itemCount > 1 ? `${formatOrdinal(index + 1)} ` : '');
}

function isPlural(field: Field, values: DraftValues): boolean {
  if (field.type === 'list') return readFilledItems(field, values).length > 1;
  const amount = parseNumber(readText(field, values));
  return !('hundredths' in amount && amount.hundredths === 100);
}

function evaluatePlaceholder(node: Placeholder, field: Field, values: DraftValues): Segment {
  if (node.wordForms) return createValue(node.wordForms[isPlural(field, values) ? 1 : 0]);
  if (node.term && field.type !== 'list') {
    const choice = field.choices?.find(({ value }) => value === values[field.key]);
    const term = choice?.terms?.[node.term] ?? field.terms?.[node.term];
    return term === undefined ? createMissingValue(field.label) : createValue(term);
  }
  if (!isFieldFilled(field, values)) {
    if (field.isRequired) return createMissingValue(field.label);
    return createValue(node.filter === 'long' ? BLANK_LONG_DATE : BLANK_LINE);
  }
  if (field.type === 'list') {
    const [firstField] = field.itemFields as [SimpleField];
    const texts = readFilledItems(field, values).map((item) => readText(firstField, item));
    return createValue(joinWithAnd(texts));
  }
  const value = formatValue(field, readText(field, values), node.filter);
  return 'text' in value ? createValue(value.text) : createMissingValue(field.label);
}

function listLoopScopes(field: Field, values: DraftValues, parent: Scope): Scope[] {
  const fields = field.type === 'list' ? field.itemFields : [createLineField(field)];
  const filledItems =
    field.type === 'list'
      ? readFilledItems(field, values)
      : readText(field, values)
          .split('\n')
          .filter(Boolean)
          .map((item) => ({ item }));
  // One empty item shows where the text of a required list will go.
  const items = filledItems.length === 0 && field.isRequired ? [{}] : filledItems;
  return items.map((item, index) => ({
    fields,
    values: item,
    parent,
    loop: { index, itemCount: items.length },
  }));
}

/** Also returns the keys of the fields that the selected clauses use. No other field applies. */
export function evaluateBody(nodes: BodyNode[], fields: TemplateField[], values: DraftValues) {
  const activeKeys = new Set<string>();

  function resolveField(key: string, scope: Scope): [Field, DraftValues] {
    const field = scope.fields.find((candidate) => candidate.key === key);
    if (field && !scope.parent) activeKeys.add(key);
    if (field) return [field, scope.values];
    if (!scope.parent) throw new Error(`Unknown field: key=${key}`);
    return resolveField(key, scope.parent);
  }

  function listOperandTexts({ key, itemKey }: SumOperand, scope: Scope): string[] {
    const [field, fieldValues] = resolveField(key, scope);
    if (field.type !== 'list') return [readText(field, fieldValues)];
    return listLoopScopes(field, fieldValues, scope).flatMap((itemScope) =>
      listOperandTexts({ key: itemKey ?? 'item', isSubtracted: false }, itemScope),
    );
  }

  function evaluateSum(operands: SumOperand[], scope: Scope): Segment {
    let totalKobo = 0;
    for (const operand of operands) {
      for (const amount of listOperandTexts(operand, scope).filter(Boolean).map(parseMoney)) {
        const kobo = 'hundredths' in amount ? amount.hundredths : NaN;
        totalKobo += operand.isSubtracted ? -kobo : kobo;
      }
    }
    if (!Number.isSafeInteger(totalKobo)) return createMissingValue('Total');
    return createValue(
      totalKobo < 0 ? `${formatMoney(-totalKobo)} in credit` : formatMoney(totalKobo),
    );
  }

  function evaluateNode(node: BodyNode, scope: Scope): Segment[] {
    if (node.kind === 'markup') return [node];
    if (node.kind === 'sum') return [evaluateSum(node.operands, scope)];
    if (node.key.startsWith('@') && scope.loop) return [evaluateLoopVariable(node.key, scope.loop)];
    const [field, fieldValues] = resolveField(node.key, scope);
    if (node.kind === 'placeholder') return [evaluatePlaceholder(node, field, fieldValues)];
    if (node.kind === 'each') {
      return listLoopScopes(field, fieldValues, scope).flatMap((itemScope) =>
        evaluateNodes(node.children, itemScope),
      );
    }
    const isConditionMet = node.values
      ? node.values.some((value) => value === fieldValues[field.key])
      : isFieldFilled(field, fieldValues);
    return evaluateNodes(isConditionMet ? node.children : node.elseChildren, scope);
  }

  function evaluateNodes(childNodes: BodyNode[], scope: Scope): Segment[] {
    return childNodes.flatMap((node) => evaluateNode(node, scope));
  }

  return { segments: evaluateNodes(nodes, { fields, values }), activeKeys };
}
