// Writes the loop of the default head that the empty Projects screen shows, and one still of it.
import sharp from 'sharp';
import { colors } from '../../../src/constants/theme';
import { computePose } from '../../../src/core/animation/computePose';
import { lerp } from '../../../src/core/math';
import { EXPRESSIONS } from '../../../src/data/expressions';
import { MORPH_TARGET_INDICES } from '../../../src/data/morphTargets';
import type { Timeline } from '../../../src/types/animation';
import { generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';

const LOOP = { size: 540, frameMs: 50, durationMs: 4000, stillMs: 1500, zoom: 1.06, quality: 87 };
const REST_SMILE_WEIGHT = 0.5;
const SMILE = EXPRESSIONS.happiness.morphWeights;

const TIMELINE: Timeline = {
  tracks: [
    {
      kind: 'keyframes',
      startMs: 0,
      keyframes: [
        { tMs: 700, yaw: -9, roll: 1.5 },
        { tMs: 1500, yaw: -3, roll: -3, weights: SMILE, breath: 1 },
        { tMs: 2600, yaw: 11, roll: -4, pitch: 2, weights: SMILE },
        { tMs: 3500, yaw: 3 },
      ],
    },
  ],
  winks: [{ eye: 'left', startMs: 2100 }],
  idleSeed: null,
};

async function buildWelcomeLoop(): Promise<void> {
  const { size, frameMs, durationMs, stillMs, zoom, quality } = LOOP;
  const { mediaWorker, close } = await openMediaWorker();
  const images = await mediaWorker.renderImages({
    head: await generateDefaultHead(mediaWorker),
    size,
    background: colors.lightAccent,
    mimeType: 'image/png',
    shots: Array.from({ length: durationMs / frameMs }, (_, index) => {
      const pose = computePose(TIMELINE, index * frameMs);
      for (const index of [
        MORPH_TARGET_INDICES.mouthSmileLeft,
        MORPH_TARGET_INDICES.mouthSmileRight,
      ])
        pose.morphWeights[index] = lerp(REST_SMILE_WEIGHT, 1, pose.morphWeights[index]);
      return {
        pose: { ...pose, morphWeights: [...pose.morphWeights] },
        view: { yaw: 0, pitch: 0, zoom },
      };
    }),
  });
  await close();
  const frames = images.map(({ data }) => Buffer.from(data, 'base64'));
  await sharp(frames, { join: { animated: true } })
    .webp({ quality, loop: 0, delay: frames.map(() => frameMs) })
    .toFile('assets/default_face/welcome_loop.webp');
  await sharp(frames[stillMs / frameMs])
    .webp({ quality: 90 })
    .toFile('assets/default_face/welcome_still.webp');
}

void buildWelcomeLoop();
