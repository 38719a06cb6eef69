import { subDays } from 'date-fns';

import type { Job } from '../../jobs/job.js';
import { deleteUnknownUserAttemptsBefore } from './credentials/unknownUserRepository.js';
import { deleteExpiredRateLimits } from './rateLimit.js';
import { RESUME_CREDENTIAL_MAIL_JOB, SEND_CREDENTIAL_MAIL_JOB } from './recovery/credentialMailJobs.js';
import { deleteResetRequestsBefore } from './recovery/resetRequestRepository.js';
import { deleteExpiredSessions } from './sessions/sessionRepository.js';

/** The payment queue flags a recovery shortly before a submission, and a payment can wait 90 days after that. */
const RESET_REQUEST_RETENTION_DAYS = 100;
const UNKNOWN_USER_RETENTION_DAYS = 365;

const DELETE_EXPIRED_AUTH_ROWS_JOB: Job = {
  name: 'delete_expired_auth_rows',
  schedule: '17 * * * *',
  async run({ pool, clock }) {
    const now = clock.now();
    await deleteExpiredSessions(pool, now);
    await deleteExpiredRateLimits(pool, now);
    await deleteResetRequestsBefore(pool, subDays(now, RESET_REQUEST_RETENTION_DAYS));
    await deleteUnknownUserAttemptsBefore(pool, subDays(now, UNKNOWN_USER_RETENTION_DAYS));
  },
};

export const AUTH_JOBS: Job[] = [
  SEND_CREDENTIAL_MAIL_JOB,
  RESUME_CREDENTIAL_MAIL_JOB,
  DELETE_EXPIRED_AUTH_ROWS_JOB,
];
