import { queueDuePayments } from '../../../src/modules/payments/paymentJobs.js';
import { createFutureContext } from '../support/backgroundJobs.js';

/** Puts a mail job in the queue. */
async function inviteClient({ cluster, staffMember, invitedAddresses }, { index }) {
  const json = {
    externalId: `invited${index}`,
    clientNumber: `N${index}`,
    fullName: 'James Whitcombe',
    registeredEmail: `invited${index}@example.com`,
    dateOfBirth: '1971-09-14',
  };
  await cluster.sendUntilAnswered({ method: 'POST', path: '/admin/clients', caller: staffMember, json });
  invitedAddresses.push(json.registeredEmail);
}

/** What happens around the operations: faults, the passing of time, and work for the job queue. */
export const EVENTS = {
  none() {},
  inviteClient,
  queuePayments: () => queueDuePayments(createFutureContext({ days: 10 })),
  killProcess: ({ cluster }, { choice }) => cluster.restartInstance(choice),
  cutConnections: ({ cluster }, { choice }) => cluster.getInstance(choice).databaseProxy.cutConnections(),
  dropCommitReply: ({ cluster }, { choice }) =>
    cluster.getInstance(choice).databaseProxy.dropReplyTo('COMMIT\0'),
  dropHttpReply: ({ cluster }, { choice }) => cluster.getInstance(choice).httpProxy.dropReplyTo('POST /'),
};
