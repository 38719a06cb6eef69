import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getStaffMember } from '../../http/caller.js';
import { searchAuditEvents } from './searchAuditEvents.js';

export function createAuditRouter(context: ServerContext): Router {
  const handleSearchAuditEvents: Handler<'searchAuditEvents'> = async (request, response) => {
    response.json(await searchAuditEvents(context, getStaffMember(response), request.query));
  };

  return Router().get('/admin/audit-events', handleSearchAuditEvents);
}
