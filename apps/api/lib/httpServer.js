/* eslint-disable max-classes-per-file */
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { SECOND } from '@teeward/rules/time';

// Longer than a proxy's usual minute, so that the proxy is the one to close idle connections.
const KEEP_ALIVE_TIMEOUT = 65 * SECOND;

/**
 * Returns a server that constructs requests and responses with the prototypes of the Express `app`.
 * Otherwise Express replaces the prototype of each one, which defeats V8's inline caches and keeps
 * every request in memory until a full garbage collection.
 */
export default function createHttpServer(app) {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  Object.assign(app, {
    request: Object.setPrototypeOf(Request.prototype, app.request),
    response: Object.setPrototypeOf(Response.prototype, app.response),
  });
  return createServer({
    IncomingMessage: Request, ServerResponse: Response, keepAliveTimeout: KEEP_ALIVE_TIMEOUT,
  });
}
