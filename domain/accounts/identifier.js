// An identifier names an account: a lower-case e-mail address or an E.164 phone number.
import { z } from 'zod';
import { DomainError } from '../errors.js';
import { formatPhone, normalizePhone } from '../phone.js';

const emailSchema = z.email().max(254);

export function isEmail(identifier) {
  return identifier.includes('@');
}

/** `country` applies to a phone number that has no calling code. */
export function parseIdentifier(text, country) {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (!/[@a-z]/.test(normalizedText)) return normalizePhone(normalizedText, country);
  if (!emailSchema.safeParse(normalizedText).success) {
    throw new DomainError('INVALID_EMAIL', 'identifier is not an e-mail address');
  }
  return normalizedText;
}

export function formatIdentifier(identifier, country) {
  return isEmail(identifier) ? identifier : formatPhone(identifier, country);
}

/** The `email` and `phone` fields of a user document. */
export function toContactFields(identifier) {
  return isEmail(identifier) ? { email: identifier, phone: null } : { email: null, phone: identifier };
}

/** An object schema of `shape` plus `identifier`, which is normalised with the optional `country`. */
export function createIdentifierSchema(shape = {}) {
  const identifierShape = { identifier: z.string().trim().min(1).max(254), country: z.string().length(2).optional() };
  return z.object({ ...identifierShape, ...shape }).transform(({ country, ...input }, context) => {
    try {
      return { ...input, identifier: parseIdentifier(input.identifier, country) };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      context.addIssue({ code: 'custom', path: ['identifier'], message: error.reason });
      return z.NEVER;
    }
  });
}
