import type { ServerContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import { clearFailedCounts } from '../auth/credentials/credentialState.js';
import { lockUserRow, saveCredentialState } from '../auth/credentials/userRepository.js';
import { queueTemporaryCredential } from '../auth/recovery/recoveryService.js';
import { voidResetRequests } from '../auth/recovery/resetRequestRepository.js';
import { deleteUserSessions } from '../auth/sessions/sessionRepository.js';
import { updateSuspension, type Client } from './clientRepository.js';
import { runStaffAction, type ClientRequest } from './runStaffAction.js';

export function unlockClient(context: ServerContext, request: ClientRequest): Promise<Client> {
  return runStaffAction(context, request, async ({ transaction, client, recordEvent }) => {
    const user = await lockUserRow(transaction, client.id);
    await saveCredentialState(transaction, user.id, clearFailedCounts(user));
    await recordEvent('client.unlocked');
  });
}

export function suspendClient(context: ServerContext, request: ClientRequest): Promise<Client> {
  return runStaffAction(context, request, async ({ transaction, client, now, recordEvent }) => {
    if (client.suspendedAt === null) await updateSuspension(transaction, client.id, now);
    await deleteUserSessions(transaction, client.id);
    await voidResetRequests(transaction, client.id, ['password', 'pin'], now);
    await recordEvent('client.suspended');
  });
}

export function reactivateClient(context: ServerContext, request: ClientRequest): Promise<Client> {
  return runStaffAction(context, request, async ({ transaction, client, recordEvent }) => {
    await updateSuspension(transaction, client.id, null);
    await recordEvent('client.reactivated');
  });
}

export function inviteClient(context: ServerContext, request: ClientRequest): Promise<Client> {
  return runStaffAction(context, request, async ({ transaction, client, now, recordEvent }) => {
    if (client.suspendedAt !== null) {
      throw new ApiError('conflict', `client id=${client.id} is suspended; reactivate the client first`);
    }
    await queueTemporaryCredential(transaction, {
      userId: client.id,
      kind: 'password',
      isInvitation: true,
      requestedAt: now,
    });
    await recordEvent('client.invited');
  });
}
