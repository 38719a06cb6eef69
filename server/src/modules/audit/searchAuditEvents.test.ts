import { expect, it } from 'vitest';

import { createClient, createStaffMember } from '../../../test/factories/accessFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { insertRow, pool } from '../../../test/testDatabase.js';

function createAuditEvent(overrides = {}) {
  return insertRow('audit_events', {
    occurredAt: '2026-07-01T12:00:00Z',
    action: 'client.signed_in',
    actorType: 'client',
    details: {},
    ...overrides,
  });
}

async function searchEvents(query) {
  return requestAs(await createStaffMember())
    .get('/admin/audit-events')
    .query(query);
}

it('filters by client number', async () => {
  const { id: userId, clientNumber } = await createClient();
  const [{ id }] = await Promise.all([createAuditEvent({ userId }), createAuditEvent()]);

  const response = await searchEvents({ clientNumber });

  expect(response.body.items).toMatchObject([{ id, clientNumber }]);
});

it('filters by staff name in any case', async () => {
  await createAuditEvent({ actorType: 'staff', staffName: 'Tom Okafor' });
  await createAuditEvent({ actorType: 'staff', staffName: 'Tom Okafor-Reid' });

  const response = await searchEvents({ staffName: 'tom okafor' });

  expect(response.body.items).toMatchObject([{ staffName: 'Tom Okafor' }]);
});

it.each(['payment', 'payment.executed'])('filters by the action %s', async (action) => {
  await createAuditEvent({ action: 'payment.executed' });
  await createAuditEvent({ action: 'payment_notice.published' });

  const response = await searchEvents({ action });

  expect(response.body.items).toMatchObject([{ action: 'payment.executed' }]);
});

it('filters by whole days in London', async () => {
  // In summer, 1 July runs from 23:00 UTC on 30 June to 23:00 UTC on 1 July.
  await createAuditEvent({ occurredAt: '2026-06-30T22:59:59Z' });
  const firstEvent = await createAuditEvent({ occurredAt: '2026-06-30T23:00:00Z' });
  const lastEvent = await createAuditEvent({ occurredAt: '2026-07-01T22:59:59Z' });
  await createAuditEvent({ occurredAt: '2026-07-01T23:00:00Z' });

  const response = await searchEvents({ from: '2026-07-01', to: '2026-07-01' });

  expect(response.body.items).toMatchObject([{ id: lastEvent.id }, { id: firstEvent.id }]);
});

it('continues after the cursor among events of the same instant', async () => {
  const { id } = await createAuditEvent();
  await createAuditEvent();
  const firstPage = await searchEvents({ limit: 1 });

  const response = await searchEvents({ cursor: firstPage.body.nextCursor });

  expect(response.body).toMatchObject({ items: [{ id }], nextCursor: null });
});

it.each([
  [{ clientNumber: '999999' }, 404],
  [{ from: '2026-07-02', to: '2026-07-01' }, 422],
  [{ cursor: 'abc' }, 422],
])('answers %j with %i', async (query, expectedStatus) => {
  expect((await searchEvents(query)).status).toBe(expectedStatus);
});

it('audits each search', async () => {
  await searchEvents({ action: 'payment' });

  const response = await searchEvents({});

  expect(response.body.items).toMatchObject([
    { action: 'audit_trail.searched', staffName: 'Priya Shah', details: { action: 'payment' } },
  ]);
});

it.each([`UPDATE audit_events SET action = 'a.b'`, 'DELETE FROM audit_events', 'TRUNCATE audit_events'])(
  'refuses the statement %s',
  async (sql) => {
    await expect(pool.query(sql)).rejects.toThrow('audit_events is append-only');
  },
);
