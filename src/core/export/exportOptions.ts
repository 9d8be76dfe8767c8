import { countGraphemes } from 'unicode-segmenter/grapheme';
import { EXPORT_DURATIONS, MAX_TEXT_LENGTHS, OUTPUT_FORMATS } from '../../constants/export';
import { exportBackgrounds } from '../../constants/theme';
import { GREETINGS } from '../../data/export/greetings';
import type { ExpressionId } from '../../types/animation';
import type { GreetingId, OutputFormat } from '../../types/clip';
import type { BackdropChoice, ExportFormat, ExportLength, ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';
import { collapseWhitespace } from '../speech/whitespace';
import { getMinimumDuration, getNaturalDuration, type ClipContent } from './timeline';

/** Candidates for the initial expression sequence, in order of preference. */
const INITIAL_SEQUENCES: ExpressionId[][] = [['surprise', 'happiness'], ['happiness']];
const MAX_DURATION_MS = 1000 * EXPORT_DURATIONS[EXPORT_DURATIONS.length - 1];

/** The code units of the longest emoji. It bounds text that is mostly combining marks. */
const MAX_GRAPHEME_LENGTH = 15;

export const PLAIN_BACKDROP = { kind: 'color', color: exportBackgrounds[0].color } as const;

export function isAnimatedFormat(format: ExportFormat): boolean {
  return format === 'mp4' || format === 'gif';
}

/** A 3D file is previewed as a square picture. */
export function getOutputFormat({
  format,
  shape,
}: Pick<ExportOptions, 'format' | 'shape'>): OutputFormat {
  return format === 'glb' ? OUTPUT_FORMATS.png.square : OUTPUT_FORMATS[format][shape];
}

/** Returns the message for the user if the text in `field` is too long. */
export function findTextError(
  options: ExportOptions,
  field: keyof typeof MAX_TEXT_LENGTHS,
): string | null {
  const maxLength = MAX_TEXT_LENGTHS[field];
  const isTooLong =
    options[field].length > MAX_GRAPHEME_LENGTH * maxLength ||
    countGraphemes(collapseWhitespace(options[field])) > maxLength;
  return isTooLong ? `Use ${maxLength} characters or fewer for the ${field}.` : null;
}

/** Returns the lengths that can hold `content`. */
export function listAvailableLengths(content: ClipContent): ExportLength[] {
  const lengths = EXPORT_DURATIONS.filter((value) => 1000 * value >= getMinimumDuration(content));
  return lengths.length > 0 ? [...lengths, 'fit'] : [];
}

/** Raises `length` to the shortest one that holds `content`. */
export function resolveLength(length: ExportLength, content: ClipContent): ExportLength {
  const availableLengths = listAvailableLengths(content);
  return availableLengths.includes(length) ? length : (availableLengths[0] ?? 'fit');
}

/** Returns the duration in ms. It exceeds every length only if `content` does. */
export function getClipDuration(length: ExportLength, content: ClipContent): number {
  const resolvedLength = resolveLength(length, content);
  if (resolvedLength !== 'fit') return 1000 * resolvedLength;
  return Math.max(
    getMinimumDuration(content),
    Math.min(MAX_DURATION_MS, getNaturalDuration(content)),
  );
}

/** Returns the entries of `clips` that the format can hold. A take is worth watching without sound. */
export function listUsableClips(
  { greetingId, format }: ExportOptions,
  clips: readonly SpeechClip[],
): readonly SpeechClip[] {
  if (!isAnimatedFormat(format)) return [];
  return greetingId || format === 'mp4' ? clips : clips.filter(({ source }) => source === 'take');
}

/** Returns the entry of `clips` that `options` select, if their format uses one. */
export function findSpeechClip(
  options: ExportOptions,
  clips: readonly SpeechClip[],
): SpeechClip | null {
  const clipId = options.greetingId ? options.greetingClipId : options.speechClipId;
  return listUsableClips(options, clips).find(({ id }) => id === clipId) ?? null;
}

/** Returns the message for the user if `options` cannot be rendered. */
export function findOptionsError(
  options: ExportOptions,
  speech: ClipContent['speech'],
): string | null {
  const { greetingId, format } = options;
  if (format === 'glb') return null;
  if (
    !greetingId &&
    isAnimatedFormat(format) &&
    listAvailableLengths({ ...options, speech }).length === 0
  ) {
    return 'This does not fit in 15 s. Choose less content.';
  }
  return (greetingId && findTextError(options, 'name')) ?? findTextError(options, 'headline');
}

function getDefaultBackdrop(greetingId: GreetingId | null): BackdropChoice {
  return greetingId
    ? { kind: 'scenery', sceneryId: GREETINGS[greetingId].sceneryId }
    : PLAIN_BACKDROP;
}

/** Returns `options` after `changes`, with the options that depend on them adjusted. */
export function applyOptionChanges(
  options: ExportOptions,
  changes: Partial<ExportOptions>,
): ExportOptions {
  const next = { ...options, ...changes };
  if (changes.backdrop && next.hasPhotoBackground) next.hasPhotoBackground = false;
  // A 3D file cannot hold a greeting, so the later of the two choices wins.
  if (changes.format === 'glb') next.greetingId = null;
  if (next.format === 'glb' && next.greetingId) next.format = 'mp4';
  if (
    changes.hasPhotoBackground ||
    next.greetingId !== options.greetingId ||
    (next.backdrop.kind === 'transparent' && next.format !== 'png')
  ) {
    next.backdrop = getDefaultBackdrop(next.greetingId);
  }
  return next;
}

/** Selects `speech`, a wink, and the expressions that fit without a longer video; or a take alone. */
export function createInitialOptions(
  speech: Pick<SpeechClip, 'id' | 'source' | 'durationMs'>,
  scene: Partial<Pick<ExportOptions, 'glassesOn' | 'view' | 'hasPhotoBackground'>> = {},
): ExportOptions {
  const content = { speech, hasWink: true, hasSwitch: false };
  const getShortestLength = (expressionIds: ExpressionId[]): ExportLength =>
    listAvailableLengths({ ...content, expressionIds })[0];
  return {
    glassesOn: false,
    view: { yaw: 0, pitch: 0 },
    hasPhotoBackground: null,
    ...scene,
    greetingId: null,
    format: 'mp4',
    shape: 'square',
    backdrop: PLAIN_BACKDROP,
    headline: '',
    hasCaptions: true,
    name: '',
    greetingText: '',
    greetingClipId: null,
    length: EXPORT_DURATIONS[0],
    expressionIds:
      INITIAL_SEQUENCES.find((ids) => getShortestLength(ids) === getShortestLength([])) ?? [],
    speechClipId: speech.id,
    hasWink: content.hasWink,
    hasSwitch: content.hasSwitch,
    picturePose: 'neutral',
    ...(speech.source === 'take' && { length: 'fit', expressionIds: [], hasWink: false }),
  };
}
