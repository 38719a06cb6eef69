import type { ServerContext } from '../../../context.js';
import { isUniqueViolation } from '../../../database/databaseErrors.js';
import { runInTransaction, type Transaction } from '../../../database/runInTransaction.js';
import { createValidationError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { recordAuditEvent } from '../../audit/recordAuditEvent.js';
import { createFieldErrors } from '../fieldErrors.js';
import {
  deleteBeneficiaryRow,
  lockBeneficiary,
  updateBeneficiaryRow,
  upsertBeneficiary,
  type Beneficiary,
} from './beneficiaryRepository.js';
import { checkBeneficiary, normalizeBeneficiary, type BeneficiaryDetails } from './beneficiaryRules.js';

interface BeneficiaryEvent {
  action: 'beneficiary.saved' | 'beneficiary.updated' | 'beneficiary.deleted';
  userId: string;
  beneficiaryId: string;
  occurredAt: Date;
}

function recordBeneficiaryEvent(
  transaction: Transaction,
  { beneficiaryId, ...event }: BeneficiaryEvent,
): Promise<void> {
  return recordAuditEvent(transaction, { ...event, actor: { type: 'client' }, details: { beneficiaryId } });
}

function parseBeneficiary(input: Schemas['BeneficiaryInput']): BeneficiaryDetails {
  const details = normalizeBeneficiary(input);
  const fieldErrors = checkBeneficiary(details);
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
  return details;
}

export async function saveBeneficiary(
  transaction: Transaction,
  userId: string,
  details: BeneficiaryDetails,
  now: Date,
): Promise<Beneficiary> {
  const beneficiary = await upsertBeneficiary(transaction, userId, details, now);
  await recordBeneficiaryEvent(transaction, {
    action: 'beneficiary.saved',
    userId,
    beneficiaryId: beneficiary.id,
    occurredAt: now,
  });
  return beneficiary;
}

export async function createBeneficiary(
  { pool, clock }: ServerContext,
  userId: string,
  input: Schemas['BeneficiaryInput'],
): Promise<Beneficiary> {
  const details = parseBeneficiary(input);
  return runInTransaction(pool, (transaction) => saveBeneficiary(transaction, userId, details, clock.now()));
}

export async function updateBeneficiary(
  { pool, clock }: ServerContext,
  userId: string,
  beneficiaryId: string,
  input: Schemas['BeneficiaryInput'],
): Promise<Beneficiary> {
  try {
    return await runInTransaction(pool, async (transaction) => {
      await lockBeneficiary(transaction, userId, beneficiaryId);
      const beneficiary = await updateBeneficiaryRow(transaction, beneficiaryId, parseBeneficiary(input));
      await recordBeneficiaryEvent(transaction, {
        action: 'beneficiary.updated',
        userId,
        beneficiaryId,
        occurredAt: clock.now(),
      });
      return beneficiary;
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'beneficiaries_details_key')) throw error;
    throw createValidationError(
      createFieldErrors('name', 'duplicate', 'is already saved with these bank details'),
    );
  }
}

export function deleteBeneficiary(
  { pool, clock }: ServerContext,
  userId: string,
  beneficiaryId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockBeneficiary(transaction, userId, beneficiaryId);
    await deleteBeneficiaryRow(transaction, beneficiaryId);
    await recordBeneficiaryEvent(transaction, {
      action: 'beneficiary.deleted',
      userId,
      beneficiaryId,
      occurredAt: clock.now(),
    });
  });
}
