import { z } from 'zod';
import { MINUTE_MS } from '../time.js';
import { createIdentifierSchema, isEmail } from './identifier.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** The language of an e-mail or text message. */
export const languageSchema = z.enum(['en', 'zh']).default('en');

const codeSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/\s/g, ''))
  .refine((code) => code.length === CODE_LENGTH && /^\d+$/.test(code), 'INVALID_CODE');

export const passwordSignInSchema = createIdentifierSchema({ password: z.string().min(1).max(MAX_PASSWORD_LENGTH) });

export const requestCodeSchema = createIdentifierSchema({ language: languageSchema });

export const requestPhoneCodeSchema = requestCodeSchema.refine(({ identifier }) => !isEmail(identifier), {
  path: ['identifier'],
  message: 'INVALID_PHONE',
});

export const requestEmailCodeSchema = z
  .looseObject({ identifier: z.string().refine(isEmail, 'INVALID_EMAIL') })
  .pipe(requestCodeSchema);

export const verifyCodeSchema = createIdentifierSchema({
  code: codeSchema,
  newPassword: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH).optional(),
});
