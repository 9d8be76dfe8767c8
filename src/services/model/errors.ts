/** The project's photo is missing or truncated. */
export class PhotoDamagedError extends Error {
  override name = 'PhotoDamagedError';
}

/** The project's outlines fail validation. */
export class InvalidLayoutError extends Error {
  override name = 'InvalidLayoutError';
}
