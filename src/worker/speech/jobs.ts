import type { SpeechJobs } from '../../types/speech';

export const speechJobs = {} as SpeechJobs;
