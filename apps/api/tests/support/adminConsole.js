import request from 'supertest';
import saveAdmin from '../../services/admin/admins.save.service.js';
import { newEmail, PASSWORD } from './profiles.js';

/** A console client with a cookie jar. `submitForm` posts `fields` with a valid CSRF token. */
export const createConsoleClient = (api) => {
  const agent = request.agent(`${api.url}/admin`);
  const getPage = async (path, query = {}) => (await agent.get(path).query(query).expect(200)).text;
  const getCsrfToken = async () => /name="csrfToken" value="(.+?)"/.exec(await getPage('/sign-in'))[1];
  const submitForm = async (path, fields) => {
    const csrfToken = await getCsrfToken();
    return agent.post(path).type('form').send({ csrfToken, ...fields });
  };
  return {
    agent, getPage, getCsrfToken, submitForm,
  };
};

export const createSignedInAdmin = async (api) => {
  const credentials = { email: newEmail(), password: PASSWORD };
  await saveAdmin(api.ctx, credentials);
  const client = createConsoleClient(api);
  const signInResponse = await client.submitForm('/sign-in', credentials);
  return { ...client, ...credentials, signInResponse };
};
