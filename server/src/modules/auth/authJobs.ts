import type { Job } from '../../jobs/job.js';

export const AUTH_JOBS: Job[] = [];
