import { createCenteredCrop } from '../../src/core/crop/cropEditing';
import { createFaceFit } from '../../src/core/detection/faceFit';
import { parseFaceMesh } from '../../src/core/mesh/faceMesh';
import { generateDefaultHead } from '../../scripts/support/exportRequests';
import { generateModel } from '../../scripts/support/generateModel';
import { expect, test } from './support/fixtures';

let defaultHead;

/** Renders the default face with `changes`, and returns the mesh generated from that portrait. */
async function generateFromRender(mediaWorker, changes) {
  defaultHead ??= await generateDefaultHead(mediaWorker);
  const [photo] = await mediaWorker.renderImages({
    head: { ...defaultHead, appearance: { ...defaultHead.appearance, ...changes } },
    size: 512,
    background: '#B8C4D0',
    mimeType: 'image/jpeg',
    shots: [{ framing: 'fixed' }],
  });
  const [face] = await mediaWorker.detectFaces({ photo });
  const fit = createFaceFit(face, createCenteredCrop(photo));
  const model = await generateModel(mediaWorker, { photo: photo.data, fit });
  const mesh = parseFaceMesh(Buffer.from(model.mesh, 'base64'));
  const heights = mesh.hairPositions.filter((_, offset) => offset % 3 === 1);
  const length = heights.length === 0 ? 'none' : Math.min(...heights) < -1.3 ? 'long' : 'short';
  return { length, hasHeadwear: mesh.hasHeadwear };
}

const CASES = [
  { changes: { hairStyleId: 'bald' }, length: 'none', hasHeadwear: false },
  { changes: { hairStyleId: 'crop' }, length: 'short', hasHeadwear: false },
  { changes: { hairStyleId: 'locs' }, length: 'long', hasHeadwear: false },
  { changes: { hairStyleId: 'bald', hatId: 'graduationCap' }, length: 'short', hasHeadwear: true },
];

for (const { changes, ...expected } of CASES) {
  test(`a rendered portrait keeps its cover: ${Object.values(changes)}`, async ({
    mediaWorker,
  }) => {
    expect(await generateFromRender(mediaWorker, changes)).toEqual(expected);
  });
}
