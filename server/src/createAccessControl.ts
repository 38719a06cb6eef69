import { Router, type Locals, type Request } from 'express';

import type { ServerContext } from './context.js';
import { ApiError } from './http/ApiError.js';
import { OPERATIONS, type Operation } from './http/contract.js';
import { authenticateActiveSession, authenticateSession } from './modules/auth/authenticateSession.js';
import { authenticateStaffMember } from './modules/staff/authenticateStaffMember.js';

function readBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'Authorization header has no bearer token');
  return token;
}

async function identifyCaller(
  context: ServerContext,
  { security, isSessionActivity }: Operation,
  request: Request,
): Promise<Partial<Locals>> {
  if (!security) return {};
  const token = readBearerToken(request);
  if (security.staffToken) {
    return { staffMember: await authenticateStaffMember(context, token, security.staffToken) };
  }
  if (security.anySession) return { session: await authenticateSession(context, token) };
  return { session: await authenticateActiveSession(context, token, isSessionActivity) };
}

/** Enforces each operation's `security` in openapi.yaml, where the default is an active client session. */
export function createAccessControl(context: ServerContext): Router {
  const router = Router();
  for (const operation of OPERATIONS) {
    router[operation.method](operation.expressPath, async (request, response, next) => {
      Object.assign(response.locals, await identifyCaller(context, operation, request));
      next();
    });
  }
  return router;
}
