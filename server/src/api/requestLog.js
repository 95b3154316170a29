/** Logs the route's pattern and never its URL, which names folders. */
export const requestLog = (log) => (req, res, next) => {
  const started = performance.now();
  res.on("close", () => {
    log[res.statusCode >= 400 ? "info" : "debug"]({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      code: res.locals.errorCode,
      ms: Math.round(performance.now() - started),
    });
  });
  next();
};
