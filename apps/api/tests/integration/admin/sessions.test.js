import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createConsoleClient, createSignedInAdmin } from '../../support/adminConsole.js';
import { PASSWORD } from '../../support/profiles.js';
import { CONSOLE_ROUTES } from '../../support/routes.js';
import { REQUIRED_SETTINGS } from '../../support/settings.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

const ROUTES = CONSOLE_ROUTES.map(({ method, routerPath }) => ({ method, path: routerPath }));
const fillId = (path) => path.replace(':id', randomUUID());

const runAdminCommand = (...args) => promisify(execFile)(process.execPath, ['apps/api/commands/admin.js', ...args], {
  env: { ...process.env, ...REQUIRED_SETTINGS, DATABASE_URL: api.ctx.config.databaseUrl },
});

describe('console access', () => {
  it.each(ROUTES.filter(({ path }) => path !== '/sign-in'))('should redirect $method $path to sign-in without a session', async ({ method, path }) => {
    const client = createConsoleClient(api);

    const response = await (method === 'post' ? client.submitForm(fillId(path)) : client.agent.get(fillId(path)));

    expect(response.headers.location).toBe('/admin/sign-in');
  });

  it.each(ROUTES.filter(({ method }) => method === 'post'))("should reject POST $path with another session's CSRF token", async ({ path }) => {
    const admin = await createSignedInAdmin(api);
    const csrfToken = await createConsoleClient(api).getCsrfToken();

    expect((await admin.submitForm(fillId(path), { csrfToken })).status).toBe(403);
  });

  it('should set an HttpOnly session cookie for /admin only', async () => {
    const { signInResponse } = await createSignedInAdmin(api);

    expect(signInResponse.headers['set-cookie']).toContainEqual(
      expect.stringMatching(/^teeward_admin=.+; Path=\/admin; HttpOnly; SameSite=Lax$/),
    );
  });

  it("should reject a golfer's credentials", async () => {
    const { email } = await api.golfer();

    const response = await createConsoleClient(api).submitForm('/sign-in', { email, password: PASSWORD });

    expect(response.status).toBe(401);
  });

  it('should reject the correct password after ten wrong ones', async () => {
    const { email, password } = await createSignedInAdmin(api);
    const client = createConsoleClient(api);
    for (let attempt = 0; attempt < 10; attempt += 1) await client.submitForm('/sign-in', { email, password: 'wrong' });

    expect((await client.submitForm('/sign-in', { email, password })).status).toBe(429);
  });

  it('should invalidate the session token on sign-out', async () => {
    const admin = await createSignedInAdmin(api);
    const cookies = admin.signInResponse.headers['set-cookie'];
    await api.anonymous.get('/admin/users').set('Cookie', cookies).expect(200);

    await admin.submitForm('/sign-out');

    expect((await api.anonymous.get('/admin/users').set('Cookie', cookies)).status).toBe(303);
  });

  it('should reject an expired session', async () => {
    const admin = await createSignedInAdmin(api);

    await api.db.run(sql`UPDATE admin_sessions SET expires_at = expires_at - interval '12 hours'`);

    expect((await admin.agent.get('/users')).status).toBe(303);
  });
});

describe('npm run admin', () => {
  it('should print a password that signs in', async () => {
    const { stdout } = await runAdminCommand(' First.Admin@Example.com');
    const password = stdout.trim().split(' ').at(-1);

    const response = await createConsoleClient(api).submitForm('/sign-in', { email: 'first.admin@example.com', password });

    expect(response.headers.location).toBe('/admin/reports');
  });

  it("should end a disabled admin's session", async () => {
    const admin = await createSignedInAdmin(api);

    await runAdminCommand(admin.email, '--disable');

    expect((await admin.agent.get('/users')).status).toBe(303);
  });
});
