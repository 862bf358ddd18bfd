import { describe, expect, it } from 'vitest';
import { codeSchema } from '../src/accounts/schemas.js';
import { text } from '../src/fields.js';

const nameSchema = text('Your name', { min: 2, max: 40 });

describe('text', () => {
  it.each([
    ['a NUL byte', 'Sa\0m'], ['a lone surrogate', 'Sam\ud800'], ['a C1 control', 'S\u0085am'],
    ['a soft hyphen', 'Sa\u00adm'], ['a bidirectional isolate', '\u2067Sam\u2069'], ['a Hangul filler', '\u3164Sam'],
  ])('should remove %s', (_label, input) => {
    expect(nameSchema.parse(input)).toBe('Sam');
  });

  it('should keep the joiner inside an emoji', () => {
    expect(nameSchema.parse('Sam 🏌️‍♀️')).toBe('Sam 🏌️‍♀️');
  });

  it('should measure decomposed letters after composing them', () => {
    expect(nameSchema.parse('한'.repeat(40).normalize('NFD'))).toBe('한'.repeat(40));
  });

  it('should reject an oversized input before normalising it', () => {
    const { error } = nameSchema.safeParse('Sam'.padEnd(121));

    expect(error.issues[0].message).toBe('Your name can have at most 40 characters.');
  });
});

it('should reject an oversized code before normalising it', () => {
  const { error } = codeSchema.safeParse({ email: 'sam@example.com', code: '123456'.padEnd(1001), password: 'up-and-down' });

  expect(error.issues).toMatchObject([{ message: 'Type the 6-digit code from the e-mail.' }]);
});
