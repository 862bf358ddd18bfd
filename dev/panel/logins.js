import { openAppPath } from './appFrame.js';
import { getJson, postJson } from './devApi.js';
import {
  getElement, renderTemplate, reportErrors, setText,
} from './dom.js';

const signIn = async ({ email, password }) => {
  const { user, accessToken, refreshToken } = await postJson('/auth/sign-in', { email, password });
  const credentials = { accountId: user.id, accessToken, refreshToken };
  localStorage.setItem(document.body.dataset.credentialsKey, JSON.stringify(credentials));
  openAppPath('/');
};

const renderLogin = (login) => {
  const initials = login.name.split(' ').map((word) => word[0]).join('');
  const button = renderTemplate('login-template', { ...login, initials });
  button.addEventListener('click', () => reportErrors('action-error', () => signIn(login)));
  return button;
};

export default async function showLoginsAndCities() {
  const { logins, admin, cities } = await getJson('/dev/logins');
  if (logins.length === 0) {
    setText('logins-note', 'This database is not seeded. Create an account in the app.');
    return;
  }
  getElement('logins').replaceChildren(...logins.map(renderLogin));
  getElement('cities').replaceChildren(...cities.map((city) => renderTemplate('city-template', city)));
  setText('logins-note', `The password of each is ${logins[0].password}`);
  setText('admin-note', `${admin.email} · ${admin.password}`);
}
