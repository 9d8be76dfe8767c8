import { GLTFExporter } from 'three/addons/exporters/GLTFExporter.js';
import type { HeadScene } from '../../rendering/headScene';
import type { JobContext } from '../../types/mediaWorker';
import { buildAvatar } from './glb/buildAvatar';
import { sendBytes } from './sendBytes';

/** Sends the head as a binary glTF file. `head` cannot be rendered afterwards. */
export async function exportGlb(head: HeadScene, context: JobContext): Promise<void> {
  const avatar = buildAvatar(head);
  const options = { binary: true, animations: avatar.animations };
  const file = (await new GLTFExporter().parseAsync(avatar, options)) as ArrayBuffer;
  context.reportProgress(1);
  await sendBytes(new Uint8Array(file), context);
}
