import type { Scene } from 'three';
import { GLTFExporter } from 'three/addons/exporters/GLTFExporter.js';
import { loadHeadScene } from '../../rendering/headScene';
import { loadReliefScene } from '../../rendering/relief/reliefScene';
import type { HeadDescription } from '../../types/head';
import type { JobContext } from '../../types/mediaWorker';
import { createPersonSource } from '../render/loadWorkerHead';
import { buildAvatar } from './glb/buildAvatar';
import { buildCharacterAvatar } from './glb/buildCharacterAvatar';
import { sendBytes } from './sendBytes';

async function sendAvatar(avatar: Scene, context: JobContext): Promise<void> {
  const options = { binary: true, animations: avatar.animations };
  const file = (await new GLTFExporter().parseAsync(avatar, options)) as ArrayBuffer;
  context.reportProgress(1);
  await sendBytes(new Uint8Array(file), context);
}

/** Sends the 3D head as a binary glTF file. */
export async function exportGlb(description: HeadDescription, context: JobContext): Promise<void> {
  const { loader, appearance } = createPersonSource(description);
  const head = await (description.isCharacter ? loadReliefScene : loadHeadScene)(
    loader,
    appearance,
  );
  try {
    await sendAvatar('rig' in head ? buildAvatar(head) : buildCharacterAvatar(head), context);
  } finally {
    head.dispose();
  }
}
