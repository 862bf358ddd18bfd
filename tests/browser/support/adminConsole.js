import saveAdmin from '../../../apps/api/services/admin/admins.save.service.js';
import { ADMIN_LOGIN } from '../../../dev/logins.js';

/** Submits the console's sign-in form on `page` and waits for the first page. */
export async function signInAsAdmin(page) {
  await page.getByLabel('E-mail').fill(ADMIN_LOGIN.email);
  await page.getByLabel('Password').fill(ADMIN_LOGIN.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Reports' }).waitFor();
}

/** Creates the admin, signs in through the form and resolves to the console's page. */
export default async function openAdminConsole({ api, openApp }, contextOptions) {
  await saveAdmin(api.ctx, ADMIN_LOGIN);
  const page = await openApp({
    baseURL: api.url, path: '/admin', viewport: { width: 1280, height: 800 }, ...contextOptions,
  });
  await signInAsAdmin(page);
  return page;
}
