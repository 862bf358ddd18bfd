import { z } from 'zod';
import {
  CODE_DIGITS, MAX_CREDENTIAL_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH,
} from './limits.js';

const EMAIL_HINT = { error: 'Type an e-mail address, like you@example.com.' };

const utf8Length = (value) => [...value].reduce((bytes, character) => (
  bytes + 1 + [0x7f, 0x7ff, 0xffff].filter((last) => character.codePointAt(0) > last).length
), 0);

const email = z.string(EMAIL_HINT).trim().toLowerCase().max(254)
  .pipe(z.email(EMAIL_HINT));

// Keyboards differ in how they compose accents, so passwords are compared in one normal form.
const anyPassword = z.string({ error: 'Type your password.' })
  .max(MAX_CREDENTIAL_LENGTH, { error: 'That password is too long.', abort: true })
  .normalize('NFC');

export const fitsBcrypt = (value) => utf8Length(value) <= MAX_PASSWORD_BYTES;

const password = anyPassword.min(1);

const newPassword = anyPassword
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(fitsBcrypt, `That password is too long: the most is ${MAX_PASSWORD_BYTES} plain letters, fewer with accents.`);

const code = z.string({ error: `Type the ${CODE_DIGITS}-digit code from the e-mail.` })
  .max(MAX_CREDENTIAL_LENGTH, { abort: true })
  .overwrite((value) => value.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`));

export const emailSchema = z.object({ email });
export const codeSchema = z.object({ email, code, password: newPassword });
export const signInSchema = z.object({ email, password });
export const refreshSchema = z.object({ refreshToken: z.string({ error: 'Please sign in again.' }).min(1).max(MAX_CREDENTIAL_LENGTH) });
export const changePasswordSchema = z.object({ currentPassword: password, password: newPassword });
export const deleteAccountSchema = z.object({ password });
