import type { Job } from './jobs/job.js';
import { AUTH_JOBS } from './modules/auth/authJobs.js';
import { PAYMENT_JOBS } from './modules/payments/paymentJobs.js';

export const JOBS: Job[] = [...AUTH_JOBS, ...PAYMENT_JOBS];
