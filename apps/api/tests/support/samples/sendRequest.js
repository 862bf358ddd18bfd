import connectSocket from '../connectSocket.js';
import createHttpClient from '../httpClient.js';

/** Replaces each `:parameter` of `path` with the next of `params`. */
export const fillPath = (path, params = []) => {
  const remainingParams = [...params];
  return path.replace(/:\w+/g, () => remainingParams.shift());
};

/** Returns the acknowledgement, or the failure with which the connection was rejected. */
const emitEvent = async (url, accessToken, event, input) => {
  let socket;
  try {
    socket = await connectSocket(url, accessToken);
  } catch (error) {
    return error.data;
  }
  return socket.emitWithAck(event, input).finally(() => socket.close());
};

/**
 * Sends one sample to the route or socket event `name`, and returns `{ outcome, body, text }`, with
 * `status` and `headers` over HTTP. `outcome` is 'ok', the error code, or an HTML page's status.
 */
export const sendRequest = async (api, { accessToken }, name, { params, input, file }) => {
  const [method, path] = name.split(' ');
  if (method === 'EMIT') {
    const body = await emitEvent(api.url, accessToken, path, input);
    return { outcome: body.success ? 'ok' : body.code, body, text: JSON.stringify(body) };
  }
  const client = createHttpClient(api.url, accessToken);
  const request = client[method.toLowerCase()](fillPath(path, params), input);
  const {
    ok, status, headers, body, text = '',
  } = await (file ? request.attach('photo', file, 'photo.jpg') : request);
  return {
    outcome: ok ? 'ok' : body.code ?? status, status, headers, body, text,
  };
};

/** Sends `samples` in order, and returns the responses by route name. */
export const sendRequests = async (api, golfer, samples) => {
  const responses = {};
  for (const [name, sample] of Object.entries(samples)) {
    responses[name] = await sendRequest(api, golfer, name, sample);
  }
  return responses;
};
