/** One line a request. Query strings, headers and bodies stay out: they hold places and secrets. */
export default function requestLog(req, res, next) {
  const startedAt = performance.now();
  const { method, path } = req;
  res.on('finish', () => req.ctx.log.info({
    method,
    path,
    status: res.statusCode,
    ms: Math.round(performance.now() - startedAt),
    userId: req.viewer?.id,
  }));
  next();
}
