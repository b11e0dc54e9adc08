import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { convertIPv6ToBinary, isIPv4MappedIPv6 } from 'hono/utils/ipaddr';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { RequestError } from '../errors';

/** Counts in this process only, so N servers together allow up to N times `requestsPerMinute`. */
export function createRateLimit(
  requestsPerMinute: number,
  getKey: (context: Context) => string,
): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (context, next) => {
    await limiter.consume(getKey(context)).catch(({ msBeforeNext }: RateLimiterRes) => {
      context.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new RequestError('rate_limited');
    });
    await next();
  };
}

/** Each proxy appends its peer to X-Forwarded-For. Entries before those come from the client. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount)?.trim() ?? peerAddress;
}

/** An IPv6 client can use any address of its /64 network, so the network is the rate limit's key. */
export function getAddressKey(address: string): string {
  if (!isIPv6(address)) return address;
  const addressBits = convertIPv6ToBinary(address);
  return isIPv4MappedIPv6(addressBits) ? address : `${(addressBits >> 64n).toString(16)}/64`;
}
