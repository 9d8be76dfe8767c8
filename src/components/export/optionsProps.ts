import type { ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';

/** The props of every part of the form. */
export interface OptionsProps {
  options: ExportOptions;
  /** The entry of `clips` that `options` select. */
  speechClip: SpeechClip | null;
  clips: readonly SpeechClip[];
  /** The face into which Switch morphs, unless that is the plain head. */
  friendName?: string;
  onChange: (changes: Partial<ExportOptions>) => void;
}
