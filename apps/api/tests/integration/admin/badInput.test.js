import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import LIST_PAGES from '../../../console/listPages.js';
import { createConsoleClient, createSignedInAdmin } from '../../support/adminConsole.js';
import { CONSOLE_ROUTES } from '../../support/routes.js';
import { BAD_CURSORS, BAD_IDS, UNUSUAL_TEXTS } from '../../support/samples/badValues.js';
import { fillPath } from '../../support/samples/sendRequest.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

let admin;
let csrfToken;
beforeAll(async () => {
  admin = await createSignedInAdmin(api);
  csrfToken = await admin.getCsrfToken();
});

const getStatuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status);

it.each(CONSOLE_ROUTES.filter(({ path }) => path.includes(':id')))('should reject a bad id in $name', async ({ method, routerPath }) => {
  const requests = [randomUUID(), ...BAD_IDS].map((id) => {
    const request = admin.agent[method](fillPath(routerPath, [id]));
    return method === 'post' ? request.type('form').send({ csrfToken, note: 'Spam.' }) : request;
  });

  expect(await getStatuses(requests)).toEqual([404, 404, 404, 400]);
});

it.each(Object.keys(LIST_PAGES))('should reject bad paging on the %s list', async (page) => {
  const queries = [...BAD_CURSORS.map((cursor) => ({ cursor })), { limit: 1e300 }, 'limit=1&limit=2'];

  const statuses = await getStatuses(queries.map((query) => admin.agent.get(`/${page}`).query(query)));

  expect(new Set(statuses)).toEqual(new Set([400]));
});

it.each(['users', 'listings', 'events', 'lessons'])('should search %s for unusual text', async (page) => {
  const searches = [...UNUSUAL_TEXTS, 'a\0b', '한'.repeat(254)];

  const statuses = await getStatuses(searches.map((q) => admin.agent.get(`/${page}`).query({ q })));

  expect(new Set(statuses)).toEqual(new Set([200]));
});

it.each([
  [{ email: ['a@example.com', 'b@example.com'], password: 'x' }, 400],
  [{ email: 'a\0@example.com', password: 'x' }, 400],
  [{ email: 'a@example.com', password: 'x\0y' }, 401],
])('should answer the sign-in form %j with %i', async (fields, expectedStatus) => {
  expect((await createConsoleClient(api).submitForm('/sign-in', fields)).status).toBe(expectedStatus);
});

it('should reject a form of more than 16 KB', async () => {
  expect((await admin.submitForm('/sign-in', { password: 'x'.repeat(17_000) })).status).toBe(413);
});

it.each(['j:{"a":1}', 'j:[1]', '%E0%A4%A', '.'])('should treat the cookie value %s as absent', async (value) => {
  const cookie = `teeward_admin=${value}; teeward_csrf=${value}`;

  expect(await getStatuses([
    api.anonymous.get('/admin/users').set('Cookie', cookie),
    api.anonymous.post('/admin/sign-in').set('Cookie', cookie).type('form').send({ csrfToken: value }),
  ])).toEqual([303, 403]);
});
