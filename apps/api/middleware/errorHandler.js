import failureReply from '../lib/failureReply.js';

export default function errorHandler(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, body } = failureReply(error, req.ctx.log);
  return res.status(status).json(body);
}
