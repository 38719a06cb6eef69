import type { ServerContext } from '../../context.js';
import { queryOptionalRow } from '../../database/queries.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { hashToken } from '../../http/bearerTokens.js';
import type { StaffMember } from '../../http/caller.js';

export async function authenticateStaffMember(
  { pool, clock }: ServerContext,
  token: string,
  requiredRoles: Schemas['StaffRole'][],
): Promise<StaffMember> {
  const staffMember = await queryOptionalRow<StaffMember>(
    pool,
    `SELECT name, roles
     FROM staff_tokens
     WHERE token_hash = $1 AND expires_at > $2 AND revoked_at IS NULL`,
    [hashToken(token), clock.now()],
  );
  if (!staffMember) throw new ApiError('unauthenticated', 'staff token is unknown, expired or revoked');
  const missingRole = requiredRoles.find((role) => !staffMember.roles.includes(role));
  if (missingRole) throw new ApiError('forbidden', `staff token lacks role=${missingRole}`);
  return staffMember;
}
