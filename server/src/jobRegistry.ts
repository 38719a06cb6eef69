import { CLEAN_JOB_QUEUE_JOB } from './jobs/cleanJobQueue.js';
import type { Job } from './jobs/job.js';
import { AUTH_JOBS } from './modules/auth/authJobs.js';
import { PAYMENT_JOBS } from './modules/payments/paymentJobs.js';

export const JOBS: Job[] = [...AUTH_JOBS, ...PAYMENT_JOBS, CLEAN_JOB_QUEUE_JOB];
