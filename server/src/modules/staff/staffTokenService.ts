import { addDays } from 'date-fns';

import type { ServerContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../database/runInTransaction.js';
import { generateToken, hashToken } from '../../http/bearerTokens.js';
import type { StaffMember } from '../../http/caller.js';
import { recordAuditEvent, type AuditAction } from '../audit/recordAuditEvent.js';
import { insertStaffToken, markStaffTokenRevoked, type StaffToken } from './staffTokenRepository.js';

export type DatabaseContext = Pick<ServerContext, 'pool' | 'clock'>;

interface StaffTokenRequest extends StaffMember {
  lifetimeDays: number;
}

function recordTokenEvent(
  transaction: Transaction,
  action: AuditAction,
  { id, name, roles, expiresAt }: StaffToken,
  occurredAt: Date,
): Promise<void> {
  return recordAuditEvent(transaction, {
    occurredAt,
    action,
    actor: { type: 'system' },
    userId: null,
    details: { tokenId: id, name, roles, expiresAt },
  });
}

/** The returned `token` is the only copy: the database keeps its hash. */
export function createStaffToken(
  { pool, clock }: DatabaseContext,
  { name, roles, lifetimeDays }: StaffTokenRequest,
): Promise<StaffToken & { token: string }> {
  return runInTransaction(pool, async (transaction) => {
    const token = generateToken();
    const now = clock.now();
    const staffToken = await insertStaffToken(transaction, {
      name,
      roles,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addDays(now, lifetimeDays),
    });
    await recordTokenEvent(transaction, 'staff_token.created', staffToken, now);
    return { ...staffToken, token };
  });
}

export function revokeStaffToken({ pool, clock }: DatabaseContext, tokenId: string): Promise<StaffToken> {
  return runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const staffToken = await markStaffTokenRevoked(transaction, tokenId, now);
    if (!staffToken) throw new Error(`Staff token id=${tokenId} is unknown or already revoked`);
    await recordTokenEvent(transaction, 'staff_token.revoked', staffToken, now);
    return staffToken;
  });
}
