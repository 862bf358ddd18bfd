import sql, { raw } from 'sql-template-tag';
import { emailOf } from '../../../dev/logins.js';

/** Returns `scenes`, each with the properties of `defaults` that it does not set itself. */
export const applyDefaults = (defaults, scenes) => Object.fromEntries(
  Object.entries(scenes).map(([name, scene]) => [name, { ...defaults, ...scene }]),
);

/** Returns a scene `path` that replaces ":id" in `pattern` with the id that `query` selects. */
export const createPathLookup = (pattern, query) => async (api) => (
  pattern.replace(':id', (await api.ctx.db.row(query)).id)
);

const selectAccountId = (login) => sql`SELECT id FROM accounts WHERE email = ${emailOf(login)}`;

export const lookUpByLogin = (pattern, login) => createPathLookup(pattern, selectAccountId(login));

export const lookUpByTitle = (table, title, pattern = `/${table}/:id`) => (
  createPathLookup(pattern, sql`SELECT id FROM ${raw(table)} WHERE title = ${title}`)
);

export const lookUpChat = (login, otherLogin) => createPathLookup('/conversations/:id', sql`
  SELECT conversation_id AS id FROM conversation_members
  WHERE user_id = (${selectAccountId(login)}) AND other_id = (${selectAccountId(otherLogin)})`);

export const clickFirst = (role, name) => ({ page }) => (
  page.getByRole(role, { name }).first().click()
);

export const fillField = (name, value) => ({ page }) => (
  page.getByRole('textbox', { name, exact: true }).fill(value)
);
