import { describe, expect, it } from 'vitest';

import {
  createClient,
  createSession,
  createSignedInClient,
  createStaffMember,
} from '../test/factories/accessFactories.js';
import { api, requestAs } from '../test/testApp.js';
import { OPERATIONS } from './http/contract.js';

// These expectations are independent of the `security` entries in openapi.yaml, so a mistake there fails here.
const PUBLIC_ROUTES = ['get /health', 'post /auth/sign-in', 'post /auth/recover'];
const ANY_SESSION_ROUTES = ['post /auth/pin', 'post /auth/change-credential', 'post /auth/sign-out'];
const ADMIN_RESOURCES_BY_ROLE = {
  support: ['clients', 'audit-events'],
  importer: ['imports'],
  publisher: ['documents', 'payment-notices'],
  approver: ['payments'],
};

const UNKNOWN_ID = '3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61';

const ROUTES = OPERATIONS.map(({ method, expressPath }) => `${method} ${expressPath}`);
const PROTECTED_ROUTES = ROUTES.filter((route) => !PUBLIC_ROUTES.includes(route));
const ADMIN_ROUTES = PROTECTED_ROUTES.filter((route) => route.includes(' /admin/'));
const CLIENT_ROUTES = PROTECTED_ROUTES.filter((route) => !ADMIN_ROUTES.includes(route));

/** Calls each route without a body, and returns those that answer with neither 401 nor 403. */
async function listAuthorizedRoutes(agent, routes) {
  const authorizedRoutes = [];
  // Sign-out goes last, because it revokes the token.
  const orderedRoutes = routes.toSorted((first, second) => /sign-out/.test(first) - /sign-out/.test(second));
  for (const route of orderedRoutes) {
    const [method, path] = route.split(' ');
    const { status } = await agent[method](path.replaceAll(/:\w+/g, UNKNOWN_ID));
    if (status !== 401 && status !== 403) authorizedRoutes.push(route);
  }
  return new Set(authorizedRoutes);
}

it('opens only the public operations without a token', async () => {
  expect(await listAuthorizedRoutes(api, ROUTES)).toEqual(new Set(PUBLIC_ROUTES));
});

it('opens only the public operations to an unknown token', async () => {
  const agent = requestAs({ token: '0'.repeat(64) });

  expect(await listAuthorizedRoutes(agent, ROUTES)).toEqual(new Set(PUBLIC_ROUTES));
});

it.each(['pin_setup_required', 'pin_required', 'password_change_required', 'pin_change_required'])(
  'opens only the sign-in steps to a session in the state %s',
  async (state) => {
    const agent = requestAs(await createSession(await createClient(), { state }));

    expect(await listAuthorizedRoutes(agent, PROTECTED_ROUTES)).toEqual(new Set(ANY_SESSION_ROUTES));
  },
);

it('opens every client operation and no admin operation to an active session', async () => {
  const agent = requestAs(await createSignedInClient());

  expect(await listAuthorizedRoutes(agent, PROTECTED_ROUTES)).toEqual(new Set(CLIENT_ROUTES));
});

it.each(Object.entries(ADMIN_RESOURCES_BY_ROLE))(
  'opens to the role %s only the admin operations on %j',
  async (role, resources) => {
    const agent = requestAs(await createStaffMember({ roles: [role] }));
    const expectedRoutes = ADMIN_ROUTES.filter((route) => resources.includes(route.split('/')[2]));

    expect(await listAuthorizedRoutes(agent, PROTECTED_ROUTES)).toEqual(new Set(expectedRoutes));
  },
);

it('expects a role for every admin resource', () => {
  const resources = ADMIN_ROUTES.map((route) => route.split('/')[2]);

  expect(new Set(resources)).toEqual(new Set(Object.values(ADMIN_RESOURCES_BY_ROLE).flat()));
});

describe('a protected path', () => {
  it.each(['/admin/clients/', '/ADMIN/Clients'])('needs a token when spelled %s', async (path) => {
    expect((await api.get(path)).status).toBe(401);
  });

  it('needs a token for HEAD', async () => {
    expect((await api.head('/admin/clients')).status).toBe(401);
  });
});
