/** The length of the longest video. */
export const MAX_SPEECH_DURATION_MS = 15_000;

/** Maximum length of typed text, in code points. */
export const MAX_SPEECH_TEXT_LENGTH = 200;

/** The voice of a face until its owner chooses one. It is never derived from the photo. */
export const DEFAULT_VOICE_ID = 'female';
