import { toDomainError } from '../api/errors';

const FORMATTER_BY_NAME = [
  [/(^a|A)mount(Due)?$|(^b|B)alance$/, 'formatMoney'],
  [/(^d|D)ate$/, 'formatDate'],
  [/At$/, 'formatDateTime'],
];

/** Translates `key`, first formatting each value that its name marks as money, a date or an instant (`redeemedAt`). */
export function formatMessage({ t, formatter }, key, values = {}) {
  const formattedValues = Object.entries(values).map(([name, value]) => {
    const [, formatterName] = FORMATTER_BY_NAME.find(([pattern]) => pattern.test(name)) ?? [];
    return [name, formatterName && value !== null ? formatter[formatterName](value) : value];
  });
  return t(key, { replace: Object.fromEntries(formattedValues), count: values.count });
}

export function formatErrorMessage(translation, error) {
  const { reason, values } = toDomainError(error);
  const { reason: shownReason, values: shownValues } = values.issues?.[0] ?? { reason, values };
  return formatMessage(translation, [`errors.${shownReason}`, 'errors.UNEXPECTED'], shownValues);
}
