import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { getFaceCircle } from '../../../src/core/crop/faceCrop';
import { getEyeFrame } from '../../../src/core/detection/outlines';
import { measureDistance } from '../../../src/core/layout/geometry';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../../src/data/defaultFace';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import type { DetectedFace } from '../../../src/types/detection';
import type { MediaWorker, WorkerJobs } from '../../../src/types/mediaWorker';
import type { SpeechResult } from '../../../src/types/speech';
import {
  CHARACTER_EYE_RADIUS,
  CHARACTER_TAPS,
  drawCharacter,
} from '../../../test/support/characterPicture';
import {
  composePhoto,
  createEncodedImage,
  openDefaultPhoto,
} from '../../../test/support/photoVariants';
import { collectChunks } from '../../support/collectChunks';
import {
  createExportRequest,
  generateDefaultHead,
  truncateRequest,
} from '../../support/exportRequests';
import { generateRelief } from '../../support/generateModel';
import { nodeAssets } from '../../support/nodeAssets';
import { checkCaptions } from '../media/captions';
import { findSoundOnsetMs, probeStreams } from '../media/ffmpeg';
import { TRACKING_CHECKS } from './trackingChecks';

const MAX_ROLL_DEGREES = 8;
const [PHRASE] = SPEECH_PHRASES;

/** Asserts that `file` shows one upright face, which rules out a blank or inverted render. */
async function detectUprightFace(mediaWorker: MediaWorker, file: Buffer): Promise<DetectedFace> {
  const faces = await mediaWorker.detectFaces({ photo: await createEncodedImage(file) });
  assert.equal(faces.length, 1);
  const { rotation } = getEyeFrame(faces[0].outlines);
  assert.ok(Math.abs(rotation) < MAX_ROLL_DEGREES, `rotation=${rotation}`);
  return faces[0];
}

function assertSpeech(result: SpeechResult): void {
  assert.ok('speech' in result, JSON.stringify(result));
  const { durationMs, visemes, audio } = result.speech;
  assert.ok(durationMs > 1000, `durationMs=${durationMs}`);
  assert.ok(new Set(visemes.map(({ shape }) => shape)).size >= 4, JSON.stringify(visemes));
  assert.ok(findSoundOnsetMs(Buffer.from(audio.data, 'base64')) >= 0, 'audio is silent');
}

/** Exports the first `durationS` of a 5 s clip, in which speech starts within a second. */
export async function checkVideo(mediaWorker: MediaWorker, durationS: number): Promise<void> {
  const request = await createExportRequest(await generateDefaultHead(mediaWorker));
  const video = await collectChunks(
    mediaWorker.exportMedia,
    truncateRequest(request, 1000 * durationS),
  );
  const [videoStream, audioStream] = probeStreams(video);
  assert.deepEqual(
    [
      videoStream.codec_name,
      videoStream.width,
      videoStream.height,
      videoStream.nb_read_frames,
      audioStream.codec_name,
    ],
    ['h264', 720, 720, `${30 * durationS}`, 'aac'],
  );
  assert.ok(findSoundOnsetMs(video) >= 0, 'the audio track is silent');
  const frameArguments = '-v error -i - -frames:v 1 -f mjpeg -'.split(' ');
  await detectUprightFace(
    mediaWorker,
    execFileSync('ffmpeg', [...frameArguments, '-f', 'null', '-'], { input: video }),
  );
}

async function checkExports(mediaWorker: MediaWorker): Promise<void> {
  await checkVideo(mediaWorker, 5);
  const head = await generateDefaultHead(mediaWorker);
  await checkCaptions(mediaWorker, head, 'story');

  const gifRequest = await createExportRequest(head, { format: 'gif', greetingId: 'thanks' });
  const gif = await collectChunks(mediaWorker.exportMedia, truncateRequest(gifRequest, 2000));
  const { pages = 0 } = await sharp(gif).metadata();
  assert.ok(pages > 10, `pages=${pages}`);
  await detectUprightFace(mediaWorker, gif);

  const png = await collectChunks(
    mediaWorker.exportMedia,
    await createExportRequest(head, { format: 'png', backdrop: { kind: 'transparent' } }),
  );
  assert.equal((await sharp(png).stats()).isOpaque, false);
  await detectUprightFace(mediaWorker, png);

  const glb = await collectChunks(
    mediaWorker.exportMedia,
    await createExportRequest(head, { format: 'glb' }),
  );
  assert.deepEqual([glb.toString('latin1', 0, 4), glb.readUInt32LE(8)], ['glTF', glb.length]);
}

/** The type requires one check per job. */
export const JOB_CHECKS: Record<keyof WorkerJobs, (mediaWorker: MediaWorker) => Promise<void>> = {
  getUserAgent: async (mediaWorker) => assert.match(await mediaWorker.getUserAgent(), /Safari/),
  clearPersonalData: (mediaWorker) => mediaWorker.clearPersonalData(),
  warmUpDetection: (mediaWorker) => mediaWorker.warmUpDetection(),

  async detectFaces(mediaWorker) {
    const file = await composePhoto(2400, 1800, [{ left: 1500, top: 200, size: 600 }]);
    const { center } = getFaceCircle(await detectUprightFace(mediaWorker, file));
    assert.ok(measureDistance(center, { x: 1800, y: 530 }) < 40, JSON.stringify(center));
  },

  async detectProfile(mediaWorker) {
    const photo = await createEncodedImage(await composePhoto(600, 600, []));
    assert.equal(await mediaWorker.detectProfile({ photo }), false);
  },

  async measureOcclusion(mediaWorker) {
    const photo = (await (await openDefaultPhoto()).toBuffer()).toString('base64');
    await mediaWorker.parsePhoto({ photoKey: 'default', portrait: { photo, source: null } });
    const ratio = await mediaWorker.measureOcclusion({
      photoKey: 'default',
      points: [{ x: 0.5, y: 0.6 }],
    });
    assert.ok(ratio < 0.2, `ratio=${ratio}`);
  },

  async flattenImage(mediaWorker) {
    const photo = await createEncodedImage(await (await openDefaultPhoto()).toBuffer());
    const image = await mediaWorker.flattenImage({ photo, maxSide: 512 });
    assert.deepEqual([image.width, image.height], [512, 512]);
  },

  async compositeImage(mediaWorker) {
    const photo = await createEncodedImage(await (await openDefaultPhoto()).rotate(90).toBuffer());
    const crop = { centerX: 512, centerY: 512, size: 1200, rotation: 90, isMirrored: false };
    const { data } = await mediaWorker.compositeImage({
      photo,
      crop,
      size: 512,
      fillColor: 'white',
    });
    await detectUprightFace(mediaWorker, Buffer.from(data, 'base64'));
  },

  async fitCharacter(mediaWorker) {
    const photo = await createEncodedImage(await sharp(drawCharacter()).jpeg().toBuffer());
    const { outlines } = await mediaWorker.fitCharacter({ photo, taps: CHARACTER_TAPS });
    const radius = measureDistance(outlines.eyeL[0], outlines.eyeL[4]) / 2;
    assert.ok(Math.abs(radius / CHARACTER_EYE_RADIUS - 1) < 0.3, `radius=${radius}`);
  },

  warmUpParsing: (mediaWorker) => mediaWorker.warmUpParsing(),

  async parsePhoto(mediaWorker) {
    const photo = (await (await openDefaultPhoto()).toBuffer()).toString('base64');
    await mediaWorker.parsePhoto({ photoKey: 'default', portrait: { photo, source: null } });
  },

  async generateModel(mediaWorker) {
    const { texture } = await generateDefaultHead(mediaWorker);
    const [red, , blue] = (await sharp(Buffer.from(texture, 'base64')).stats()).channels;
    assert.ok(red.mean > blue.mean + 10, `red=${red.mean} blue=${blue.mean} is not a skin colour`);
  },

  async generateRelief(mediaWorker) {
    const photo = (await (await openDefaultPhoto()).toBuffer()).toString('base64');
    const model = await generateRelief(mediaWorker, { photo, fit: DEFAULT_FACE_FIT });
    const [{ data }] = await mediaWorker.renderImages({
      head: { ...model, appearance: { ...DEFAULT_APPEARANCE, viewMode: 'photo' } },
      size: 512,
      background: 'gray',
      mimeType: 'image/jpeg',
      shots: [{}],
    });
    await detectUprightFace(mediaWorker, Buffer.from(data, 'base64'));
  },

  async renderImages(mediaWorker) {
    const head = await generateDefaultHead(mediaWorker, { glassesOn: true, hairStyleId: 'crop' });
    const [{ data }] = await mediaWorker.renderImages({
      head,
      size: 512,
      background: 'gray',
      mimeType: 'image/jpeg',
      shots: [{}],
    });
    await detectUprightFace(mediaWorker, Buffer.from(data, 'base64'));
  },

  async prepareSpeechEngine(mediaWorker) {
    await mediaWorker.prepareSpeechEngine({ engine: 'female' });
    await mediaWorker.prepareSpeechEngine({ engine: 'recognizer' });
  },

  async synthesizeSpeech(mediaWorker) {
    assertSpeech(
      await mediaWorker.synthesizeSpeech({
        text: 'My five blue boats, Oluwaseun.',
        voiceId: 'male',
        regionCode: 'GB',
      }),
    );
  },

  async analyzeSpeech(mediaWorker) {
    // Mono AAC in an MPEG-4 container, as a phone records it.
    const audio = readFileSync('test/fixtures/speech/recording.m4a', 'base64');
    assertSpeech(await mediaWorker.analyzeSpeech({ audio, maxDurationMs: 15_000 }));
  },

  async applyVoiceEffect(mediaWorker) {
    const data = await nodeAssets.readAsset(PHRASE.audioFile);
    const result = await mediaWorker.applyVoiceEffect({ data, format: 'mp3', effect: 'high' });
    assert.notEqual(result.data, data);
    assert.ok(findSoundOnsetMs(Buffer.from(result.data, 'base64')) >= 0, 'audio is silent');
  },

  ...TRACKING_CHECKS,

  exportMedia: checkExports,

  async drawClipArtwork(mediaWorker) {
    const request = await createExportRequest(await generateDefaultHead(mediaWorker), {
      greetingId: 'deal',
      headline: 'iii',
      name: 'WWW',
    });
    const [title, name] = (await mediaWorker.drawClipArtwork(request)).layout.headlineLines;
    // The bundled font is monospaced, and the system's is not.
    assert.ok(
      Math.abs(title.advance - name.advance) < 1,
      `advances=${title.advance},${name.advance}`,
    );
  },

  async mixClipSound(mediaWorker) {
    const music = { greetingId: 'birthday', outroStartMs: 3150 } as const;
    const { data } = await mediaWorker.mixClipSound({ durationMs: 6000, speech: null, music });
    assert.ok(findSoundOnsetMs(Buffer.from(data, 'base64')) >= 0, 'audio is silent');
  },

  async renderComparison(mediaWorker) {
    const head = await generateDefaultHead(mediaWorker);
    const panels = [{ hairDyeId: 'blue' }, { hairStyleId: 'bob' }].map((changes) => ({
      label: 'After',
      appearance: { ...head.appearance, ...changes },
    }));
    const file = Buffer.from(await mediaWorker.renderComparison({ head, panels }), 'base64');
    assert.ok(file.length > 100_000, `the comparison has byteLength=${file.length}`);
  },

  async renderStickers(mediaWorker) {
    const [{ data }] = await mediaWorker.renderStickers(await generateDefaultHead(mediaWorker));
    const file = Buffer.from(data, 'base64');
    assert.equal((await sharp(file).stats()).isOpaque, false);
    await detectUprightFace(mediaWorker, file);
  },
};
