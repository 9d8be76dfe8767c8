import { Texture } from 'three';
import type { FrameBand } from '../../core/export/frameLayout';
import { createClipScene, type ClipScene } from '../../rendering/clip/clipScene';
import { configureTexture } from '../../rendering/headLoader';
import type { ArtworkRequest } from '../../types/exportJobs';
import { drawArtwork } from './artwork/drawArtwork';

/** The caller disposes the returned scene. */
export async function loadClipScene(
  request: ArtworkRequest,
  portraitBand?: FrameBand,
): Promise<ClipScene> {
  const { layout, atlas, backdrop } = await drawArtwork(request);
  const textures = {
    atlas: configureTexture(new Texture(atlas)),
    backdrop: backdrop && configureTexture(new Texture(backdrop)),
  };
  return createClipScene(request.clip, request.output, { layout, ...textures }, portraitBand);
}
