// Writes the meshes of the hairstyles named by the arguments, or all meshes and both textures.
import { writeFileSync } from 'node:fs';
import {
  getHairAssetName,
  STRAND_TEXTURE_NAME,
  STUBBLE_TEXTURE_NAME,
} from '../../../src/core/hair/hairMesh';
import { lerp } from '../../../src/core/math';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { createRandom } from '../../../src/core/random';
import { STYLE_DESIGNS } from './designs';
import { createHairMesh } from './hairGeometry';
import { createStrandTexture, createStubbleTexture } from './textures';

async function buildHairStyles(requestedIds: string[]): Promise<void> {
  if (requestedIds.length === 0) {
    writeFileSync(`assets/hair/${STRAND_TEXTURE_NAME}.bin`, await createStrandTexture());
    writeFileSync(`assets/hair/${STUBBLE_TEXTURE_NAME}.bin`, await createStubbleTexture());
  }
  for (const [styleId, { scalp, sections, gloss }] of Object.entries(STYLE_DESIGNS)) {
    if (requestedIds.length > 0 && !requestedIds.includes(styleId)) continue;
    const getRandom = createRandom(1);
    const getBetween = (min: number, max: number): number => lerp(min, max, getRandom());
    const strands = sections.flatMap((createStrands) => createStrands(getBetween));
    const mesh = createHairMesh(scalp, strands, gloss, getBetween);
    writeFileSync(`assets/hair/${getHairAssetName(styleId, 'mesh')}.bin`, encodeContainer(mesh));
    console.log(
      `${styleId}: triangleCount=${mesh.indices.length / 3} vertexCount=${mesh.shades.length}`,
    );
  }
}

void buildHairStyles(process.argv.slice(2));
