import type { ServerContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { hashToken } from '../../http/bearerTokens.js';
import type { StaffMember } from '../../http/caller.js';
import { findStaffMemberByTokenHash } from './staffTokenRepository.js';

export async function authenticateStaffMember(
  { pool, clock }: ServerContext,
  token: string,
  requiredRoles: Schemas['StaffRole'][],
): Promise<StaffMember> {
  const staffMember = await findStaffMemberByTokenHash(pool, hashToken(token), clock.now());
  if (!staffMember) throw new ApiError('unauthenticated', 'staff token is unknown, expired or revoked');
  const missingRole = requiredRoles.find((role) => !staffMember.roles.includes(role));
  if (missingRole) throw new ApiError('forbidden', `staff token lacks role=${missingRole}`);
  return staffMember;
}
