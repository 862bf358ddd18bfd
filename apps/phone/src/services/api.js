import { onlineManager } from '@tanstack/react-query';
import RequestError, { createOfflineError } from './RequestError';

/** The API client. Each method resolves to the response body or throws a RequestError. */
export default function createApi(http, session) {
  const sendRequest = async (config, credentials) => {
    // Covers every trigger that `requiresNetwork` cannot disable, such as the keyboard's Go key.
    if (config.method !== 'get' && !onlineManager.isOnline()) throw createOfflineError();
    const authorization = credentials && { Authorization: `Bearer ${credentials.accessToken}` };
    const response = await http
      .request({ ...config, headers: { ...config.headers, ...authorization } })
      .catch((cause) => { throw new RequestError(cause); });
    // An HTML response comes from a captive portal, never from the API.
    if (/^text\/html/.test(response.headers['content-type'])) throw new RequestError();
    return response.data;
  };

  const requestWithRefresh = async (config) => {
    const credentials = session.getCredentials();
    try {
      return await sendRequest(config, credentials);
    } catch (error) {
      if (error.code !== 'unauthenticated' || !credentials) throw error;
      await session.refreshTokens(credentials.accessToken);
      if (session.getCredentials()?.accountId !== credentials.accountId) throw error;
      return sendRequest(config, session.getCredentials());
    }
  };

  const createBodyMethod = (method) => (url, data, config) => requestWithRefresh({
    method, url, data, ...config,
  });
  return {
    get: (url, params) => requestWithRefresh({ method: 'get', url, params }),
    post: createBodyMethod('post'),
    put: createBodyMethod('put'),
    patch: createBodyMethod('patch'),
    delete: createBodyMethod('delete'),
  };
}
