import type { Database } from '../../../database/queries.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { listLatestUserEvents } from '../../audit/auditRepository.js';

const MAX_EVENT_COUNT = 50;

/** The audit actions that a client may see. Their details, and the names of staff, stay hidden. */
const EVENT_TYPE_BY_ACTION = new Map<string, Schemas['SecurityEventType']>([
  ['client.signed_in', 'signed_in'],
  ['client.signed_out', 'signed_out'],
  ['password.rejected', 'password_rejected'],
  ['pin.rejected', 'pin_rejected'],
  ['password.changed', 'password_changed'],
  ['pin.created', 'pin_created'],
  ['pin.changed', 'pin_changed'],
  ['temporary_password.requested', 'temporary_password_requested'],
  ['temporary_pin.requested', 'temporary_pin_requested'],
  ['temporary_password.used', 'temporary_password_used'],
  ['temporary_pin.used', 'temporary_pin_used'],
  ['client.locked', 'locked'],
  ['client.unlocked', 'unlocked'],
  ['client.suspended', 'suspended'],
  ['client.reactivated', 'reactivated'],
  ['client.invited', 'invited'],
  ['client.corrected', 'details_corrected'],
]);

export async function listSecurityEvents(
  database: Database,
  userId: string,
): Promise<Schemas['SecurityEvent'][]> {
  const actions = [...EVENT_TYPE_BY_ACTION.keys()];
  const events = await listLatestUserEvents(database, userId, actions, MAX_EVENT_COUNT);
  return events.flatMap(({ id, action, occurredAt }) => {
    const type = EVENT_TYPE_BY_ACTION.get(action);
    return type ? [{ id, type, occurredAt }] : [];
  });
}
