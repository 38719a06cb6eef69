import { Router, type Locals } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getStaffMember } from '../../http/caller.js';
import { inviteClient, reactivateClient, suspendClient, unlockClient } from './clientAccessService.js';
import { correctClient, createClient, searchClients, viewClient } from './clientService.js';
import type { ClientRequest } from './runStaffAction.js';

function readClientRequest(request: { params: { id: string } }, response: { locals: Locals }): ClientRequest {
  return { clientId: request.params.id, staffName: getStaffMember(response).name };
}

export function createStaffClientRouter(context: ServerContext): Router {
  const handleSearchClients: Handler<'searchClients'> = async (request, response) => {
    response.json(await searchClients(context, getStaffMember(response).name, request.query));
  };

  const handleCreateClient: Handler<'createClient'> = async (request, response) => {
    response.status(201).json(await createClient(context, getStaffMember(response).name, request.body));
  };

  const handleGetClient: Handler<'getClient'> = async (request, response) => {
    response.json(await viewClient(context, readClientRequest(request, response)));
  };

  const handleCorrectClient: Handler<'correctClient'> = async (request, response) => {
    response.json(await correctClient(context, readClientRequest(request, response), request.body));
  };

  const handleUnlockClient: Handler<'unlockClient'> = async (request, response) => {
    response.json(await unlockClient(context, readClientRequest(request, response)));
  };

  const handleSuspendClient: Handler<'suspendClient'> = async (request, response) => {
    response.json(await suspendClient(context, readClientRequest(request, response)));
  };

  const handleReactivateClient: Handler<'reactivateClient'> = async (request, response) => {
    response.json(await reactivateClient(context, readClientRequest(request, response)));
  };

  const handleInviteClient: Handler<'inviteClient'> = async (request, response) => {
    response.status(202).json(await inviteClient(context, readClientRequest(request, response)));
  };

  return Router()
    .get('/admin/clients', handleSearchClients)
    .post('/admin/clients', handleCreateClient)
    .get('/admin/clients/:id', handleGetClient)
    .patch('/admin/clients/:id', handleCorrectClient)
    .post('/admin/clients/:id/unlock', handleUnlockClient)
    .post('/admin/clients/:id/suspend', handleSuspendClient)
    .post('/admin/clients/:id/reactivate', handleReactivateClient)
    .post('/admin/clients/:id/invite', handleInviteClient);
}
