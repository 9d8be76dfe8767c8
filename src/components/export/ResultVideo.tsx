import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radii } from '../../constants/theme';

interface ResultVideoProps {
  uri: string;
  style: ViewStyle;
}

export function ResultVideo({ uri, style }: ResultVideoProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.loop = !isMotionReduced;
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
    <View style={styles.frame}>
      <VideoView
        player={player}
        aria-label="Your video"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android does not clip a SurfaceView to rounded corners.
        surfaceType="textureView"
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
});
