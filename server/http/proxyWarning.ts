import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HOUR } from '../limits/limiter';

const WARNING =
  'Ignored a forwarded client address, so all clients behind proxyAddress share one rate limit. ' +
  'If that proxy is yours, list it in TRUSTED_PROXIES and have it send X-Forwarded-For.';

const hasIgnoredAddress = ({ headers, ips = [] }: FastifyRequest) => {
  const forwardedFor = headers['x-forwarded-for'];
  if (!forwardedFor) {
    return 'forwarded' in headers || 'x-real-ip' in headers;
  }
  // `ips` holds the socket's address, then each forwarded address that a trusted proxy supplied.
  const acceptedCount = ips.length - 1;
  return String(forwardedFor).split(',').length > acceptedCount;
};

/** Logs at most one warning an hour, since any client can send these headers. */
export const warnAboutUntrustedProxies = (app: FastifyInstance): void => {
  let nextWarningTime = 0;
  app.addHook('onRequest', async request => {
    if (Date.now() >= nextWarningTime && hasIgnoredAddress(request)) {
      nextWarningTime = Date.now() + HOUR * 1000;
      app.log.warn({ proxyAddress: request.ip }, WARNING);
    }
  });
};
