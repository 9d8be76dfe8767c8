import type { Clip, ClipShape, OutputFormat } from '../../types/clip';

/** A horizontal band of the frame, in fractions of its height from the top. */
export interface FrameBand {
  top: number;
  bottom: number;
}

interface FrameLayout {
  headline: FrameBand;
  captions: FrameBand;
  /** The band in which the portrait is framed. Its torso continues below it. */
  portrait: FrameBand;
}

/** The fraction of the frame's width that text may occupy. */
export const TEXT_WIDTH_RATIO = 0.86;

/** Story apps cover the top 14% and the bottom 20% of the frame with their own controls. */
const LAYOUTS: Record<ClipShape, FrameLayout & { portraitBelowHeadline: FrameBand }> = {
  square: {
    headline: { top: 0.04, bottom: 0.28 },
    captions: { top: 0.86, bottom: 0.98 },
    portrait: { top: 0, bottom: 1 },
    portraitBelowHeadline: { top: 0.19, bottom: 1.08 },
  },
  story: {
    headline: { top: 0.145, bottom: 0.335 },
    captions: { top: 0.74, bottom: 0.8 },
    portrait: { top: 0.17, bottom: 0.91 },
    portraitBelowHeadline: { top: 0.295, bottom: 0.895 },
  },
};

export function getFrameLayout(
  { headline }: Pick<Clip, 'headline'>,
  { width, height }: OutputFormat,
): FrameLayout {
  const layout = LAYOUTS[height > width ? 'story' : 'square'];
  return { ...layout, portrait: headline ? layout.portraitBelowHeadline : layout.portrait };
}
