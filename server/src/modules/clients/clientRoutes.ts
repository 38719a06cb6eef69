import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import { createProfileRouter } from './profile/profileRoutes.js';
import { createStaffClientRouter } from './staffClientRoutes.js';

export function createClientRouter(context: ServerContext): Router {
  return Router().use(createProfileRouter(context), createStaffClientRouter(context));
}
