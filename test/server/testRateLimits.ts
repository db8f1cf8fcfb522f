import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from '../../server/src/http/rateLimiter';

const UNREACHABLE_LIMIT = { requestCount: 1_000_000, windowSeconds: 60 };

/** Every test client has the loopback address, so the limits per address are lifted. */
export const TEST_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  registrationPerIp: UNREACHABLE_LIMIT,
  loginPerIp: UNREACHABLE_LIMIT,
  refreshPerIp: UNREACHABLE_LIMIT,
  passwordResetPerIp: UNREACHABLE_LIMIT,
};
