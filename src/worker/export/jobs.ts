import type { ExportJobs } from '../../types/exportJobs';

export const exportJobs = {} as ExportJobs;
