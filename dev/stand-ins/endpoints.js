import axios, { AxiosError } from 'axios';

const NOT_FOUND = { status: 404, code: 'not_found', message: "We couldn't find that." };

const createErrorResponse = ({ status, ...body }) => (
  { status, data: { success: false, ...body } }
);

/** Returns a one-page list response body, as in `createPage('events', rows)`. */
export const createPage = (rowsKey, rows = []) => (
  { [rowsKey]: rows, pagination: { nextCursor: null, hasMore: false } }
);

/**
 * An in-memory stand-in for the REST API, without business rules. A `route` is a method and a
 * path, as in 'GET /events'. A route without a response returns 404.
 */
export default function createEndpoints() {
  const handlers = new Map();
  const requests = [];

  const handleRequest = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const handler = handlers.get(request.route) ?? (() => createErrorResponse(NOT_FOUND));
    const response = { ...await handler(request), headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError(`${request.route} returned ${response.status}`, undefined, config, null, response);
  };

  return {
    http: axios.create({ adapter: handleRequest }),
    getRequests: (route) => requests.filter((request) => request.route === route),

    /** `body` is the response body, or a function of `{ query, body }` that returns it. */
    setResponse: (route, body) => handlers.set(route, async (request) => ({
      status: 200,
      data: { success: true, ...(typeof body === 'function' ? await body(request) : body) },
    })),

    /** `error` is `{ status, code, message }`, plus any other fields of the error body. */
    setError: (route, error) => handlers.set(route, () => createErrorResponse(error)),

    setTimeoutError: (route) => handlers.set(route, () => {
      throw new AxiosError(`${route} timed out`, AxiosError.ETIMEDOUT);
    }),
  };
}
