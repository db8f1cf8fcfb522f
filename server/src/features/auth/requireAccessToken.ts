import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { sessions } from '../../db/schema/sessions';
import { users, type User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { verifyAccessToken } from './accessTokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on a public route, as is sessionId. */
    user: User;
    sessionId: string;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

/** Protects every route that does not set config.isPublic, before its body is read. */
export function requireAccessToken(
  server: FastifyInstance,
  context: RouteContext,
): void {
  // The lookup makes a sign-out, password change or deletion end access tokens at once.
  const sessionUserQuery = context.database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('session_user');

  server.decorateRequest('user');
  server.decorateRequest('sessionId');
  server.addHook('preParsing', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const accessToken =
      /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const sessionId = await verifyAccessToken(context, accessToken);
    const [row] = await sessionUserQuery.execute({ sessionId });
    if (!row) {
      throw new HttpError(
        'unauthorized',
        'The session of this access token has ended',
      );
    }
    request.user = row.user;
    request.sessionId = sessionId;
  });
}
