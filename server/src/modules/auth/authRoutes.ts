import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getSession } from '../../http/caller.js';
import { changeCredential } from './changeCredential.js';
import { createRateLimit } from './rateLimit.js';
import { requestRecovery } from './recovery/recoveryService.js';
import { keepSessionAlive, signOut } from './sessions/sessionService.js';
import { signIn } from './signIn.js';
import { submitPin } from './submitPin.js';

export function createAuthRouter(context: ServerContext, rateLimitPerMinute: number): Router {
  const handleSignIn: Handler<'signIn'> = async (request, response) => {
    response.json(await signIn(context, request.body));
  };

  const handleSubmitPin: Handler<'submitPin'> = async (request, response) => {
    response.json(await submitPin(context, getSession(response), request.body.pin));
  };

  const handleChangeCredential: Handler<'changeCredential'> = async (request, response) => {
    response.json(await changeCredential(context, getSession(response), request.body));
  };

  const handleRequestRecovery: Handler<'requestRecovery'> = async (request, response) => {
    await requestRecovery(context, request.body);
    response.status(202).end();
  };

  const handleKeepSessionAlive: Handler<'keepSessionAlive'> = async (_request, response) => {
    response.json(await keepSessionAlive(context, getSession(response)));
  };

  const handleSignOut: Handler<'signOut'> = async (_request, response) => {
    await signOut(context, getSession(response));
    response.status(204).end();
  };

  return Router()
    .post(['/auth/sign-in', '/auth/recover'], createRateLimit(context.pool, rateLimitPerMinute))
    .post('/auth/sign-in', handleSignIn)
    .post('/auth/recover', handleRequestRecovery)
    .post('/auth/pin', handleSubmitPin)
    .post('/auth/change-credential', handleChangeCredential)
    .post('/auth/keep-alive', handleKeepSessionAlive)
    .post('/auth/sign-out', handleSignOut);
}
