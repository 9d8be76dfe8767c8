import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import {
  CREASE_MAP_NAME,
  GENERIC_ATLAS_NAME,
  HEAD_ASSET_NAME,
} from '../../../src/core/mesh/headAsset';
import { paintCreaseMap } from './creaseMap';
import { shadeEarFolds } from './earFolds';
import { paintGenericAtlas } from './genericAtlas';
import { createHeadSurface } from './headSurface';
import { computeOcclusion } from './occlusion';
import { locateOutlineAnchors } from './outlineAnchors';
import { packHeadAsset } from './packAsset';
import { correctProportions } from './proportions';
import { formatTemplateLayout } from './templateLayout';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const TEMPLATE_LAYOUT_PATH = path.join(REPOSITORY_ROOT, 'src/data/templateLayout.ts');

function writeAsset(name: string, bytes: Uint8Array): void {
  writeFileSync(path.join(REPOSITORY_ROOT, 'assets/head', `${name}.bin`), bytes);
  console.log(`${name}.bin: ${bytes.byteLength} bytes`);
}

async function buildHeadAssets(): Promise<void> {
  const surface = createHeadSurface();
  const occlusion = computeOcclusion([...surface.shell, ...surface.eyes, ...surface.teeth]);
  const geometry = correctProportions(packHeadAsset(surface, occlusion));
  const asset = {
    ...geometry,
    occlusion: shadeEarFolds(geometry),
    outlineAnchors: locateOutlineAnchors(geometry),
  };
  const skin = surface.shell.filter(({ part }) => part === 'skin');
  const atlas = await paintGenericAtlas(skin, surface.torso.triangles, occlusion);
  writeAsset(HEAD_ASSET_NAME, encodeContainer(asset));
  writeAsset(GENERIC_ATLAS_NAME, atlas);
  writeAsset(CREASE_MAP_NAME, await paintCreaseMap(skin));
  writeFileSync(
    TEMPLATE_LAYOUT_PATH,
    await formatTemplateLayout(surface.controls, TEMPLATE_LAYOUT_PATH),
  );
  console.table(asset.sections);
}

void buildHeadAssets();
