import { EXPORT_DURATIONS } from '../../constants/export';
import { exportBackgrounds } from '../../constants/theme';
import type { ExpressionId } from '../../types/animation';
import type { ExportDuration, ExportFormat, ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';
import { createSpeechTrack } from '../speech/speechTrack';
import { getMinimumDuration, type ClipContent } from './timeline';

/** Candidates for the initial expression sequence, in order of preference. */
const INITIAL_SEQUENCES: ExpressionId[][] = [['surprise', 'happiness'], ['happiness']];

/** `options` with the clip that `options.speechClipId` names. */
export interface ExportSelection {
  options: ExportOptions;
  speechClip: SpeechClip | null;
}

export function isAnimatedFormat(format: ExportFormat): boolean {
  return format === 'mp4' || format === 'gif';
}

export function getClipContent({ options, speechClip }: ExportSelection): ClipContent {
  const { hasMorph, expressionIds, hasWink } = options;
  return {
    hasMorph,
    expressionIds,
    hasWink,
    speechTrack: speechClip && createSpeechTrack({ ...speechClip, visemes: [] }),
  };
}

/** Returns the lengths that can hold the selected content, ascending. */
export function listAvailableDurations(selection: ExportSelection): ExportDuration[] {
  const minimumMs = getMinimumDuration(getClipContent(selection));
  return EXPORT_DURATIONS.filter((durationS) => 1000 * durationS >= minimumMs);
}

export function isSelectionValid(selection: ExportSelection): boolean {
  return (
    !isAnimatedFormat(selection.options.format) || listAvailableDurations(selection).length > 0
  );
}

/**
 * Looks up the speech clip, which only a video has, and raises `options.durationS` to the shortest
 * length that holds the content.
 */
export function resolveSelection(
  options: ExportOptions,
  clips: readonly SpeechClip[],
): ExportSelection {
  const speechClip =
    clips.find(({ id }) => options.format === 'mp4' && id === options.speechClipId) ?? null;
  const durationS =
    listAvailableDurations({ options, speechClip }).find((value) => value >= options.durationS) ??
    EXPORT_DURATIONS[EXPORT_DURATIONS.length - 1];
  return { options: { ...options, durationS }, speechClip };
}

/** Selects `speechClip`, a wink, and the expressions that fit without a longer video. */
export function createInitialOptions(speechClip: SpeechClip, glassesOn: boolean): ExportOptions {
  const speechOnly: ExportOptions = {
    format: 'mp4',
    durationS: EXPORT_DURATIONS[0],
    expressionIds: [],
    speechClipId: speechClip.id,
    hasWink: true,
    hasMorph: false,
    glassesOn,
    background: exportBackgrounds[0].color,
    picturePose: 'neutral',
    isTransparent: false,
  };
  const [shortestS] = listAvailableDurations({ options: speechOnly, speechClip });
  const candidates = INITIAL_SEQUENCES.map((expressionIds) => ({ ...speechOnly, expressionIds }));
  return (
    candidates.find(
      (options) => listAvailableDurations({ options, speechClip })[0] === shortestS,
    ) ?? speechOnly
  );
}
