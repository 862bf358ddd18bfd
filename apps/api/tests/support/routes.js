import consoleRouter from '../../console/console.routes.js';
import { socketHandlers } from '../../realtime/sockets.js';
import * as routerGroups from '../../routes/index.js';

const listRoutes = ([prefix, router]) => router.stack
  .filter(({ route }) => route)
  .flatMap(({ route }) => Object.keys(route.methods).map((method) => {
    const path = `${prefix}${route.path}`.replace(/\/$/, '');
    return {
      name: `${method.toUpperCase()} ${path}`, method, path, routerPath: route.path,
    };
  }));

export const HTTP_ROUTES = Object.values(routerGroups).flatMap(Object.entries).flatMap(listRoutes);

export const CONSOLE_ROUTES = listRoutes(['/admin', consoleRouter]);

export const SOCKET_EVENTS = Object.keys(socketHandlers);

/** Everything that a client can call, as in `GET /events/:id` and `EMIT message:send`. */
export const ROUTE_NAMES = [
  ...HTTP_ROUTES.map(({ name }) => name), ...SOCKET_EVENTS.map((event) => `EMIT ${event}`),
];
