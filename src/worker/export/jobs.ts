import type { ExportJobs } from '../../types/export';

export const exportJobs = {} as ExportJobs;
