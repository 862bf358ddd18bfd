import request from 'supertest';

/** `get` takes a query and the other methods a body. Each resolves to supertest's response. */
export default function createHttpClient(url, accessToken) {
  const createRequest = (method, path) => request(url)[method](path)
    .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path, body) => createRequest('delete', path).send(body),
  };
}
