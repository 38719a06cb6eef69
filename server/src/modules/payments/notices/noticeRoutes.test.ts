import { describe, expect, it } from 'vitest';

import {
  createClient,
  createSignedInClient,
  createStaffMember,
} from '../../../../test/factories/accessFactories.js';
import { createPaymentNotice } from '../../../../test/factories/paymentFactories.js';
import { listAuditEvents } from '../../../../test/paymentRequests.js';
import { requestAs } from '../../../../test/testApp.js';
import { pool } from '../../../../test/testDatabase.js';
import { findUnseenPaymentNotice } from './noticeRepository.js';

const NEW_NOTICE = {
  title: 'Pay in more currencies',
  highlights: [{ icon: 'international', title: 'Yen', description: 'Pay suppliers in Japan' }],
};

const postDismissal = (client, version) =>
  requestAs(client).post('/me/payment-notice-seen').send({ version });
const postNotice = (staffMember) => requestAs(staffMember).post('/admin/payment-notices').send(NEW_NOTICE);

describe('POST /me/payment-notice-seen', () => {
  it('stops the notice from showing', async () => {
    const client = await createSignedInClient();
    await createPaymentNotice();

    await postDismissal(client, 1).expect(204);

    expect(await findUnseenPaymentNotice(pool, client.id)).toBeNull();
  });

  it('leaves a newer version unseen', async () => {
    const client = await createSignedInClient();
    await createPaymentNotice();
    await createPaymentNotice({ version: 2 });

    await postDismissal(client, 1).expect(204);

    expect(await findUnseenPaymentNotice(pool, client.id)).toMatchObject({ version: 2 });
  });

  it('never lowers the seen version', async () => {
    const client = await createSignedInClient({ paymentNoticeSeenVersion: 2 });
    await createPaymentNotice();
    await createPaymentNotice({ version: 2 });

    await postDismissal(client, 1).expect(204);

    expect(await findUnseenPaymentNotice(pool, client.id)).toBeNull();
  });

  it('refuses a version that was never published', async () => {
    const response = await postDismissal(await createSignedInClient(), 7);

    expect(response.status).toBe(422);
  });
});

describe('POST /admin/payment-notices', () => {
  it('shows the new text to a client who dismissed the last version', async () => {
    const client = await createClient({ paymentNoticeSeenVersion: 1 });
    await createPaymentNotice();

    await postNotice(await createStaffMember()).expect(201);

    expect(await findUnseenPaymentNotice(pool, client.id)).toEqual({ version: 2, ...NEW_NOTICE });
  });

  it('publishes and audits one version when the request is repeated', async () => {
    const publisher = await createStaffMember();

    await Promise.all([postNotice(publisher).expect(201), postNotice(publisher).expect(201)]);

    expect(await listAuditEvents('payment_notice.published')).toHaveLength(1);
  });

  it('needs the role publisher', async () => {
    const response = await postNotice(await createStaffMember({ roles: ['approver'] }));

    expect(response.status).toBe(403);
  });
});
