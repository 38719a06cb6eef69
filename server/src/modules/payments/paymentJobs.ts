import type { Job } from '../../jobs/job.js';

export const PAYMENT_JOBS: Job[] = [];
