import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ResultVideoProps {
  uri: string;
}

export function ResultVideo({ uri }: ResultVideoProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.loop = !isMotionReduced;
    // The default on iOS is `doNotMix`, which stops other apps' music even for a silent video.
    createdPlayer.audioMixingMode = 'mixWithOthers';
  });
  // In a browser, expo-video drops the promise of `play`, which rejects if the view is removed
  // before the video is ready.
  useEffect(() => {
    const playOnceReady = ({ status }: { status: VideoPlayerStatus }): void => {
      if (status !== 'readyToPlay') return;
      subscription.remove();
      player.play();
    };
    const subscription = player.addListener('statusChange', playOnceReady);
    playOnceReady(player);
    return () => subscription.remove();
  }, [player]);

  return (
    <VideoView
      player={player}
      aria-label="Your video"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android does not clip a SurfaceView to rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
