/**
 * An expected refusal. `reason` selects the text `errors.<reason>` in the locale files and `values` fill it in.
 * `values.field` names the form field beside which the app shows the text.
 */
export class DomainError extends Error {
  constructor(reason, message, values = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.values = values;
  }
}
