import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import { useAsyncResource } from '../../hooks/common/useAsyncResource';
import { useSceneStores } from '../../hooks/scene/useSceneStores';
import type { FrameSource } from '../../rendering/frameSource';
import { loadHeadScene } from '../../rendering/headScene';
import { createStoredHeadLoader } from '../../rendering/storedHeadLoader';
import type { DrawRequest } from '../../stores/phoneCheckStore';
import { GlCanvas } from '../canvas/GlCanvas';
import { createSceneSource } from '../scene/sceneSource';

/** Returns `source`, which also reports the outcome of its first frame to `request`. */
function observeFirstFrame(source: FrameSource, request: DrawRequest): FrameSource {
  let hasDrawn = false;
  return {
    ...source,
    drawFrame(renderer) {
      if (hasDrawn) return source.drawFrame(renderer);
      try {
        source.drawFrame(renderer);
        const errorCode = renderer.getContext().getError();
        if (errorCode) throw new Error(`gl.getError returned errorCode=${errorCode}`);
        hasDrawn = true;
        request.onDrawn();
      } catch (error) {
        request.onFailure(error);
      }
    },
  };
}

interface CheckCanvasProps {
  request: DrawRequest;
}

/** Draws the model of `request` as the 3D Scene would. */
export function CheckCanvas({ request }: CheckCanvasProps): ReactElement | null {
  const services = useServices();
  const stores = useSceneStores();
  const head = useAsyncResource({
    operation: 'loadHeadScene',
    key: request.faceModel.meshPath,
    loadValue() {
      const loader = createStoredHeadLoader(services, Promise.resolve(request.faceModel));
      const scene = loadHeadScene(loader, DEFAULT_APPEARANCE);
      scene.catch(request.onFailure);
      return scene;
    },
    disposeValue: (scene) => scene.dispose(),
  });
  if (head.status !== 'ready') return null;

  const source = observeFirstFrame(createSceneSource({ head: head.value, ...stores }), request);
  return (
    <View style={styles.canvas}>
      <GlCanvas source={source} label="The default face in 3D" loadingLabel="Drawing" />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: 160,
    height: 160,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sceneBackground,
  },
});
