import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { emailSchema } from '@teeward/rules/accounts/schemas';
import { parse } from '../lib/parse.js';
import disableAdmin from '../services/admin/admins.disable.service.js';
import saveAdmin from '../services/admin/admins.save.service.js';
import runCommand from './runCommand.js';

await runCommand(async (ctx) => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { disable: { type: 'boolean' } } });
  if (positionals.length !== 1) throw new Error('Usage: npm run admin -- <email> [--disable]');
  const { email } = parse(emailSchema, { email: positionals[0] });

  if (values.disable) {
    await disableAdmin(ctx, { email });
    return `${email} can no longer sign in.`;
  }
  // Generated, so that no password appears in the shell history or the process list.
  const password = randomBytes(18).toString('base64url');
  await saveAdmin(ctx, { email, password });
  return `${email} can sign in at ${ctx.config.publicUrl}/admin with this password: ${password}`;
});
