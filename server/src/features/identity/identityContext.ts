import type { FastifyBaseLogger } from 'fastify';
import type { RouteContext } from '../../http/routeContext';
import type { IdentityPorts } from './ports';

export interface IdentityContext extends RouteContext, IdentityPorts {
  /** For failures of Apple or the mail server that must not fail the request. */
  logger: FastifyBaseLogger;
}
