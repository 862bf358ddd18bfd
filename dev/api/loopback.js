import { NotFoundError } from '../../apps/api/lib/errors.js';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;

export const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** The Host header counts too, since a web page can point a name of its own at 127.0.0.1. */
export const loopbackOnly = (req, _res, next) => {
  const local = LOOPBACK_ADDRESS.test(req.socket.remoteAddress)
    && LOOPBACK_ORIGIN.test(`http://${req.headers.host}`);
  next(local ? undefined : new NotFoundError());
};
