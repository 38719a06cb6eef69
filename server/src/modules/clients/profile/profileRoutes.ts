import { Router } from 'express';

import type { ServerContext } from '../../../context.js';
import type { Handler } from '../../../http/apiTypes.js';
import { getSession } from '../../../http/caller.js';
import { listSecurityEvents } from './listSecurityEvents.js';
import { getProfile, updateSettings } from './profileService.js';

export function createProfileRouter(context: ServerContext): Router {
  const handleGetProfile: Handler<'getProfile'> = async (_request, response) => {
    response.json(await getProfile(context, getSession(response)));
  };

  const handleUpdateSettings: Handler<'updateSettings'> = async (request, response) => {
    response.json(await updateSettings(context, getSession(response), request.body));
  };

  const handleListSecurityEvents: Handler<'listSecurityEvents'> = async (_request, response) => {
    response.json({ items: await listSecurityEvents(context.pool, getSession(response).userId) });
  };

  return Router()
    .get('/me', handleGetProfile)
    .put('/me/settings', handleUpdateSettings)
    .get('/me/security-events', handleListSecurityEvents);
}
