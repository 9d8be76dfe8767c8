/** Side length in pixels of a stored photo. */
export const PHOTO_SIZE = 1024;

/** Maximum width and height in pixels of a stored source picture. */
export const SOURCE_PICTURE_MAX_SIDE = 2048;

/** Side length in pixels of a stored thumbnail. */
export const THUMBNAIL_SIZE = 384;

/** Position of a centred face in a stored photo, in normalised image coordinates. */
export const FACE_GUIDE = { pupilDistance: 0.19, eyeLineY: 0.47 } as const;

/** The face search stops at this many faces. */
export const MAX_FACE_COUNT = 60;

export const GROUP_SCALE_RANGE = { min: 0.5, max: 2 } as const;
export const GROUP_ROTATION_RANGE = { min: -30, max: 30 } as const;
export const HAIR_SCALE_RANGE = { min: 0.5, max: 2 } as const;

/** Maximum length of a project name, in code points. */
export const MAX_NAME_LENGTH = 40;

export const AUTOSAVE_DEBOUNCE_MS = 1000;

/** Two releases within this time and this distance in points are one double tap. */
export const DOUBLE_TAP = { maxIntervalMs: 400, maxDistance: 32 };
