import { ZERO_AMOUNT } from '../../domain/money.js';
import { amountSchema } from '../../domain/schemas.js';

/** The amount for a form's preview: zero while `text` is blank or invalid. */
export function getTypedAmount(text) {
  return amountSchema.safeParse(text).data ?? ZERO_AMOUNT;
}
