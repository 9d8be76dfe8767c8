import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';

/** The longest emoji sequence has 15 UTF-16 code units. Bounds stacked combining marks. */
const MAX_GRAPHEME_LENGTH = 16;

/** Hangul fillers are letters and the blank Braille pattern is a symbol, but they draw nothing. */
const VISIBLE_CHARACTER_PATTERN = /(?![\u115f\u1160\u2800\u3164\uffa0])[^\p{Z}\p{Cc}\p{Cf}\p{M}]/u;

/** A name as the user types it. The messages are shown to users. */
export const projectNameSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER_PATTERN, 'Enter a name.')
  .refine(
    (name) =>
      name.length <= MAX_NAME_LENGTH * MAX_GRAPHEME_LENGTH &&
      countGraphemes(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );
