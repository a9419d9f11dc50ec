// Field schemas shared by forms and the server. Each accepts typed text and its own output.
import { z } from 'zod';
import { DomainError } from './errors.js';
import { isPositiveAmount, parseAmountInput } from './money.js';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const storeIdSchema = z.object({ storeId: idSchema });
export const nameSchema = z.string().trim().min(1).max(60);
export const reasonSchema = z.string().trim().min(1).max(200);
export const noteSchema = z.string().trim().max(200).default('');
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timestampSchema = z.int().min(0).max(Date.UTC(2200, 0));
export const cursorSchema = z
  .array(z.union([z.string().max(200), z.number()]))
  .max(4)
  .nullish();

/** A text field converted by `parseText`, whose DomainError becomes the field's issue. */
export function createParsedSchema(parseText) {
  return z
    .string()
    .trim()
    .min(1, { abort: true })
    .transform((text, context) => {
      try {
        return parseText(text);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        context.addIssue({ code: 'custom', message: error.reason, params: error.values });
        return z.NEVER;
      }
    });
}

export const amountSchema = createParsedSchema(parseAmountInput);
export const positiveAmountSchema = amountSchema.refine(isPositiveAmount, 'AMOUNT_NOT_POSITIVE');

export function createIntegerSchema({ min, max }) {
  function convertDigits(value) {
    if (typeof value !== 'string') return value;
    const text = value.normalize('NFKC').trim();
    return /^-?\d+$/.test(text) ? Number(text) : text;
  }
  return z.preprocess(convertDigits, z.int().min(min).max(max));
}

/** Makes a field optional: a missing value or blank text becomes null. */
export function allowBlank(schema) {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

function isBlank(value) {
  return value === undefined || value === null || (typeof value === 'string' && value.trim() === '');
}

function getIssueReason(issue) {
  if (issue.code === 'custom') return issue.message;
  if (isBlank(issue.input) || issue.input.length === 0) return 'REQUIRED';
  if (issue.code === 'too_big') return { string: 'TOO_LONG', array: 'TOO_MANY' }[issue.origin] ?? 'TOO_LARGE';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'TOO_SHORT' : 'TOO_SMALL';
  return ['int', 'number'].includes(issue.expected) ? 'NOT_INTEGER' : 'INVALID_VALUE';
}

/**
 * Returns `{ data, issues }`, with each issue as `{ field, reason, values }`.
 * The message of a `refine` is an error reason, as in `.refine(isPositiveAmount, 'AMOUNT_NOT_POSITIVE')`.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  const issues = (result.error?.issues ?? []).map((issue) => ({
    field: issue.path.join('.'),
    reason: getIssueReason(issue),
    values: { limit: issue.maximum ?? issue.minimum ?? null, ...issue.params },
  }));
  return { data: result.data, issues };
}
