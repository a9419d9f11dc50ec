import { fromCents } from '../../domain/money.js';

/** Formats the figure `name` by the unit in which its name ends. `format` is the result of `useFormat`. */
export function formatFigure(format, name, value) {
  if (name === 'balanceChangeCents' && value !== 0) return format.formatSignedMoney(fromCents(value));
  if (name.endsWith('Cents')) return format.formatCents(value);
  return name.endsWith('Minutes') ? format.formatMinutes(value) : format.formatCount(value);
}

export function formatChangePct(changePct) {
  return `${Math.abs(changePct).toFixed(1)}%`;
}
