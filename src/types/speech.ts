import { z } from 'zod';

export const VISEME_SHAPES = ['rest', 'A', 'E', 'O', 'U', 'MBP', 'FV'] as const;

const visemeSchema = z.object({ tMs: z.int(), shape: z.enum(VISEME_SHAPES) });

/** `audioFile` is a storage path. */
export const storedSpeechClipSchema = z.object({
  id: z.string(),
  label: z.string(),
  audioFile: z.string(),
  durationMs: z.int(),
  visemes: z.array(visemeSchema),
});

export type VisemeShape = (typeof VISEME_SHAPES)[number];
export type Viseme = z.infer<typeof visemeSchema>;
export type SpeechClip = z.infer<typeof storedSpeechClipSchema>;

export interface SpeechJobs {}

export interface SpeechServices {}
