import { useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { createClipScene, type ClipScene } from '../../rendering/clip/clipScene';
import { loadTexture } from '../../rendering/storedHeadLoader';
import { writeArtworkFiles } from '../../services/export/artworkFiles';
import type { ExportDraft, LoadedClip } from '../../stores/export/draftStore';
import { useAsyncResource, type AsyncResource } from '../common/useAsyncResource';

/** A change of text is previewed after this pause in typing. */
const TYPING_DEBOUNCE_MS = 400;

export interface PreviewScene extends LoadedClip {
  scene: ClipScene;
  removeFiles(): Promise<unknown>;
}

/** Loads the scene that draws `draft`, from the same artwork as its export. */
export function usePreviewScene(
  projectId: string,
  draft: ExportDraft,
): AsyncResource<PreviewScene> {
  const services = useServices();
  const { name, headline, greetingText } = draft.options;
  const typedText = [name, headline, greetingText].join('\n');
  const previousTextRef = useRef(typedText);

  return useAsyncResource({
    operation: 'loadPreviewScene',
    key: draft.key,
    async loadValue(signal): Promise<PreviewScene> {
      const isTyping = previousTextRef.current !== typedText;
      previousTextRef.current = typedText;
      if (isTyping) await new Promise((resolve) => setTimeout(resolve, TYPING_DEBOUNCE_MS));
      if (signal.aborted) throw new Error('the preview has signal.aborted=true');
      const loaded = await draft.loadClip();
      const { clip, output } = loaded;
      const { layout, removeFiles, ...uris } = await writeArtworkFiles(
        services,
        projectId,
        { clip, output },
        signal,
      );
      const [atlas, backdrop] = await Promise.all([
        loadTexture(uris.atlas),
        uris.backdrop === null ? null : loadTexture(uris.backdrop),
      ]);
      return {
        ...loaded,
        removeFiles,
        scene: createClipScene(clip, output, { layout, atlas, backdrop }),
      };
    },
    disposeValue({ scene, removeFiles }) {
      scene.dispose();
      void removeFiles();
    },
  });
}
