import type { ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';

/** The props of every part of the form. */
export interface OptionsProps {
  options: ExportOptions;
  /** The entry of `clips` that `options` select. */
  speechClip: SpeechClip | null;
  clips: readonly SpeechClip[];
  onChange: (changes: Partial<ExportOptions>) => void;
}
