import { describe, expect, it } from 'vitest';
import readConfig from '../../lib/config.js';
import { REQUIRED_SETTINGS } from '../support/settings.js';

const readSmtpUrl = (smtpUrl) => (
  readConfig({ ...REQUIRED_SETTINGS, DATABASE_URL: 'postgres://localhost/teeward', SMTP_URL: smtpUrl }).smtpUrl
);

describe('SMTP_URL', () => {
  it.each(['/', '#', '?'])('should be rejected with an unescaped "%s" in its password', (character) => {
    expect(() => readSmtpUrl(`smtps://user:se${character}cret@localhost`)).toThrow(/^SMTP_URL .*percent-encoded/);
  });

  it('should be accepted with a percent-encoded password', () => {
    expect(readSmtpUrl('smtps://user:se%2Fcret@localhost')).toBe('smtps://user:se%2Fcret@localhost');
  });
});
