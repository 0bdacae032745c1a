import type {
  DraftValues,
  ListField,
  ListItem,
  SimpleField,
  TemplateField,
} from '@contracts/templates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { formatWallClockDate } from '@/lib/format/wallClock';

import { formatMoney, formatMoneyFigures, formatNumber, parseMoney, parseNumber } from './amounts';

const MAXIMUM_TEXT_LENGTH = 20_000;
const dateSchema = z.iso.date();

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/**
 * Control characters and lone surrogates make a DOCX unopenable, and the rest are invisible. The
 * group captures a whole surrogate pair, which is kept.
 */
const UNPRINTABLE_PATTERN =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0-\x08\x0E-\x1F\x7F-\x9F\xAD\u200B\u2060\uD800-\uDFFF\uFEFF\uFFFE\uFFFF]/g;

function cleanMultilineText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(UNPRINTABLE_PATTERN, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .normalize('NFC');
}

export function cleanSingleLineText(text: string): string {
  return cleanMultilineText(text).replace(/\n+/g, ' ');
}

export function readText(field: SimpleField, values: DraftValues): string {
  const value = values[field.key];
  if (typeof value !== 'string') return '';
  return field.type === 'multiline' ? cleanMultilineText(value) : cleanSingleLineText(value);
}

export function readItems(field: ListField, values: DraftValues): ListItem[] {
  const value = values[field.key];
  return Array.isArray(value) ? value : [];
}

export function isItemFilled(field: ListField, item: ListItem): boolean {
  return field.itemFields.some((itemField) => readText(itemField, item) !== '');
}

export function readFilledItems(field: ListField, values: DraftValues): ListItem[] {
  return readItems(field, values).filter((item) => isItemFilled(field, item));
}

export function isFieldFilled(field: SimpleField | ListField, values: DraftValues): boolean {
  return field.type === 'list'
    ? readFilledItems(field, values).length > 0
    : readText(field, values) !== '';
}

export function createEmptyItem(field: ListField): ListItem {
  return Object.fromEntries(
    field.itemFields.map(({ key, defaultValue = '' }) => [key, defaultValue]),
  );
}

/** Returns a value for every field: the one in `values` if it has the right shape, or the default. */
export function completeValues(fields: TemplateField[], values: DraftValues): DraftValues {
  return Object.fromEntries(
    fields.map((field): [string, DraftValues[string]] => {
      const value = values[field.key];
      if (field.type !== 'list')
        return [field.key, typeof value === 'string' ? value : (field.defaultValue ?? '')];
      const initialItems = field.isRequired ? [createEmptyItem(field)] : [];
      return [field.key, Array.isArray(value) ? value : initialItems];
    }),
  );
}

export type FormattedValue = { text: string } | { errorMessage: string };

/** Formats cleaned, non-empty `text` for the document, or returns its `errorMessage`. */
export function formatValue(field: SimpleField, text: string, filter?: string): FormattedValue {
  if (text.length > MAXIMUM_TEXT_LENGTH)
    return { errorMessage: 'This holds up to 20,000 characters. Shorten it or split it up.' };
  switch (field.type) {
    case 'date':
      if (!dateSchema.safeParse(text).success) return { errorMessage: 'Choose this date again.' };
      return {
        text:
          filter === 'long'
            ? format(parseISO(text), "do 'day of' MMMM, yyyy")
            : formatWallClockDate(text),
      };
    case 'money': {
      const amount = parseMoney(text);
      if ('errorMessage' in amount) return amount;
      return { text: (filter === 'figures' ? formatMoneyFigures : formatMoney)(amount.hundredths) };
    }
    case 'number': {
      const amount = parseNumber(text);
      return 'errorMessage' in amount ? amount : { text: formatNumber(amount.hundredths) };
    }
    case 'choice': {
      const choice = field.choices?.find(({ value }) => value === text);
      return choice ? { text: choice.label } : { errorMessage: 'Choose one of the options.' };
    }
    default:
      return { text };
  }
}
