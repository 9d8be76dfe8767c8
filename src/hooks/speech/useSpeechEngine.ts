import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { REJECTION_MESSAGES } from '../../data/speechOptions';
import { playErrorHaptic } from '../../services/common/haptics';
import type { NewSpeechClip } from '../../services/speech/speechClips';
import type { SpeechEngine, SpeechResult } from '../../types/speech';
import { useActiveRef } from '../common/useActiveRef';
import type { SpeechLibrary } from './useSpeechLibrary';

/** Resolves to the message for a rejected input, or to null. */
type ResultHandler = (
  result: SpeechResult,
  fields: Omit<NewSpeechClip, 'speech'>,
) => Promise<string | null>;

/**
 * Loads `engine` on mount. The returned function saves one of its results as a clip and plays the
 * clip if the component is still mounted with `isActive` set.
 */
export function useSpeechEngine(
  engine: SpeechEngine,
  library: SpeechLibrary,
  isActive: boolean,
): ResultHandler {
  const { mediaWorker } = useServices();
  const isActiveRef = useActiveRef(isActive);

  useEffect(() => {
    // The first job retries a failed load and reports the error.
    mediaWorker.prepareSpeechEngine({ engine }).catch(() => undefined);
  }, [mediaWorker, engine]);

  return async (result, fields) => {
    if ('rejection' in result) {
      playErrorHaptic();
      return REJECTION_MESSAGES[result.rejection];
    }
    const clip = await library.saveClip({ ...fields, speech: result.speech });
    if (clip && isActiveRef.current) library.playClip(clip);
    return null;
  };
}
