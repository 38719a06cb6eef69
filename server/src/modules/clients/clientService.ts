import { getBankDate } from '../../calendar/calendarDates.js';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../database/runInTransaction.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';
import { createPage, decodeCursor, DEFAULT_PAGE_SIZE, type Page } from '../../http/pagination.js';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { queueTemporaryCredential } from '../auth/recovery/recoveryService.js';
import { voidResetRequests } from '../auth/recovery/resetRequestRepository.js';
import { deleteUnfinishedSessions } from '../auth/sessions/sessionRepository.js';
import { listDetailChanges, parseClientDetails, type ClientDetails } from './clientDetails.js';
import {
  insertClient,
  listClients,
  lockClientRow,
  updateClientDetails,
  type Client,
} from './clientRepository.js';
import { runStaffAction, type ClientRequest } from './runStaffAction.js';

function isClientNumber(text: string): boolean {
  return /^[\w./-]+$/.test(text);
}

/** Creates a client without credentials, and queues the invitation that holds their temporary password. */
export function createClient(
  { pool, clock }: ServerContext,
  staffName: string,
  details: ClientDetails,
): Promise<Client> {
  return runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const userId = await insertClient(transaction, parseClientDetails(details, getBankDate(now)), now);
    await queueTemporaryCredential(transaction, {
      userId,
      kind: 'password',
      isInvitation: true,
      requestedAt: now,
    });
    await recordAuditEvent(transaction, {
      occurredAt: now,
      action: 'client.created',
      actor: { type: 'staff', name: staffName },
      userId,
    });
    return lockClientRow(transaction, userId);
  });
}

export function searchClients(
  { pool, clock }: ServerContext,
  staffName: string,
  { search = '', cursor, limit = DEFAULT_PAGE_SIZE }: QueryParameters<'searchClients'>,
): Promise<Page<Client>> {
  const [afterClientNumber = null] = decodeCursor(cursor, [isClientNumber]);
  return runInTransaction(pool, async (transaction) => {
    const filter = { search: search.trim(), afterClientNumber, rowCount: limit + 1 };
    const page = createPage(await listClients(transaction, filter), limit, (client) => [client.clientNumber]);
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'client.searched',
      actor: { type: 'staff', name: staffName },
      userId: null,
      details: { clientNumbers: page.items.map((client) => client.clientNumber) },
    });
    return page;
  });
}

export function viewClient(context: ServerContext, request: ClientRequest): Promise<Client> {
  return runStaffAction(context, request, ({ recordEvent }) => recordEvent('client.viewed'));
}

export function correctClient(
  context: ServerContext,
  request: ClientRequest,
  correction: Schemas['ClientCorrection'],
): Promise<Client> {
  return runStaffAction(context, request, async ({ transaction, client, now, recordEvent }) => {
    const details = parseClientDetails({ ...client, ...correction }, getBankDate(now));
    const changes = listDetailChanges(client, details);
    if (changes.length === 0) return recordEvent('client.viewed');

    await updateClientDetails(transaction, client.id, details);
    if (details.registeredEmail !== client.registeredEmail) {
      // The old address may belong to someone else, who may already be part-way through a sign-in.
      await voidResetRequests(transaction, client.id, ['password', 'pin'], now);
      await deleteUnfinishedSessions(transaction, client.id);
    }
    return recordEvent('client.corrected', { changes });
  });
}
