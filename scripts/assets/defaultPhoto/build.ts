// Renders the default photo with Blender and writes it with its outlines.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { HEAD_UNITS_PER_PHOTO } from '../../../src/constants/headSpace';
import { FACE_GUIDE, PHOTO_SIZE } from '../../../src/constants/limits';
import { createFeatureGroup } from '../../../src/core/layout/featureGroups';
import { computeCentroid } from '../../../src/core/layout/geometry';
import type { FaceOutlines } from '../../../src/types/detection';
import { FEATURE_GROUP_IDS, type FaceFit, type Point } from '../../../src/types/layout';
import { openMediaWorker } from '../../support/mediaWorker';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import { createPortrait, type Portrait } from './portrait';

const OUTPUT_DIRECTORY = 'assets/default_face';
const BACKGROUND_COLOR = '#CFCBD6';

/** The square that the orthographic camera shows, in head space. */
const FRAME = {
  size: HEAD_UNITS_PER_PHOTO,
  centerY: (FACE_GUIDE.eyeLineY - 0.5) * HEAD_UNITS_PER_PHOTO,
};

/** Debian's Blender has no denoiser. */
const SAMPLE_COUNT = 96;

function getVertex(positions: Float32Array, index: number): Point {
  return { x: positions[index * 3], y: positions[index * 3 + 1] };
}

async function detectOutlines(photo: Buffer): Promise<FaceOutlines> {
  const { mediaWorker, close } = await openMediaWorker();
  const [face] = await mediaWorker.detectFaces({
    photo: {
      data: photo.toString('base64'),
      mimeType: 'image/jpeg',
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
    },
  });
  await close();
  return face.outlines;
}

/** Projects the control vertices. No vertex marks the painted brows, so those are detected. */
function createFit({ skin }: Portrait, detected: FaceOutlines): FaceFit {
  const { size, centerY } = FRAME;
  const featureGroups = FEATURE_GROUP_IDS.map((groupId) => {
    const points = groupId.startsWith('brow')
      ? detected[groupId].map(({ x, y }) => ({ x: x / PHOTO_SIZE, y: y / PHOTO_SIZE }))
      : CONTROL_VERTICES[groupId]
          .map((index) => getVertex(skin.positions, index))
          .map(({ x, y }) => ({ x: 0.5 + x / size, y: 0.5 - (y - centerY) / size }));
    if (groupId === 'mouth') {
      for (const index of [10, 11, 12]) {
        points[index] = points[index + 3] = computeCentroid([points[index], points[index + 3]]);
      }
    }
    return createFeatureGroup(groupId, points);
  });
  return { featureGroups, hasOpenMouth: false };
}

function serializeJson(content: unknown): string {
  return JSON.stringify(content, (_, value: unknown) => {
    if (value instanceof Float32Array) return [...value];
    return typeof value === 'number' ? Number(value.toFixed(5)) : value;
  });
}

async function buildDefaultPhoto(): Promise<void> {
  const meshes = createPortrait();
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'facelet-portrait-'));
  const [scenePath, renderPath] = ['scene.json', 'render.png'].map((name) =>
    path.join(workingDirectory, name),
  );
  writeFileSync(
    scenePath,
    serializeJson({ meshes, frame: FRAME, resolution: PHOTO_SIZE, sampleCount: SAMPLE_COUNT }),
  );
  const scriptPath = path.join(__dirname, 'render_portrait.py');
  execFileSync('blender', [
    '-b',
    '--python-exit-code',
    '1',
    '-P',
    scriptPath,
    '--',
    scenePath,
    renderPath,
  ]);

  const photo = await sharp(renderPath)
    .flatten({ background: BACKGROUND_COLOR })
    .jpeg({ quality: 92 })
    .toBuffer();
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'default_face.bin'), photo);
  const fit = createFit(meshes, await detectOutlines(photo));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'default_fit.json'), serializeJson(fit));
  rmSync(workingDirectory, { recursive: true });
}

void buildDefaultPhoto();
