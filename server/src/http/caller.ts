import type { Locals } from 'express';

import type { Schemas } from './apiTypes.js';

export interface ClientSession {
  id: string;
  userId: string;
  state: Schemas['SessionState'];
  reportingCurrency: string;
}

export interface StaffMember {
  name: string;
  roles: Schemas['StaffRole'][];
}

declare module 'express-serve-static-core' {
  interface Locals {
    requestId: string;
    session?: ClientSession;
    staffMember?: StaffMember;
  }
}

export function getSession({ locals }: { locals: Locals }): ClientSession {
  if (!locals.session) throw new Error('operation has no session security requirement in openapi.yaml');
  return locals.session;
}

export function getStaffMember({ locals }: { locals: Locals }): StaffMember {
  if (!locals.staffMember)
    throw new Error('operation has no staffToken security requirement in openapi.yaml');
  return locals.staffMember;
}
