import { z } from 'zod';

export const exportRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  durationS: z.literal([5, 10, 15]),
  options: z.json(),
  state: z.enum(['rendering', 'done', 'failed', 'cancelled']),
  filePath: z.string().nullable(),
  error: z.string().nullable(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;

export interface ExportJobs {}

export interface ExportServices {}
