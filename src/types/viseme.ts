import { z } from 'zod';

export const VISEME_SHAPES = [
  'rest',
  'A',
  'E',
  'O',
  'U',
  'MBP',
  'FV',
  'TH',
  'DD',
  'SS',
  'CH',
] as const;

/** A shape holds from `tMs` until the next entry. */
export const visemeSchema = z.object({ tMs: z.int(), shape: z.enum(VISEME_SHAPES) });

export type VisemeShape = (typeof VISEME_SHAPES)[number];
export type Viseme = z.infer<typeof visemeSchema>;
