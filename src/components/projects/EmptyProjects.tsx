import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Entrance } from '../common/Entrance';

const PICTURE_SIZE = 340;
const WELCOME_LOOP: number = require('../../../assets/default_face/welcome_loop.webp');
const WELCOME_STILL: number = require('../../../assets/default_face/welcome_still.webp');

export function EmptyProjects(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      <Entrance style={styles.picture}>
        <Svg aria-hidden width="100%" height="100%" viewBox="-1 -1 2 2">
          <Defs>
            <RadialGradient id="head-glow">
              <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.7} />
              <Stop offset={0.7} stopColor={colors.deepAccent} stopOpacity={0.24} />
              <Stop offset={1} stopColor={colors.deepAccent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={1} fill="url(#head-glow)" />
        </Svg>
        <Image
          aria-hidden
          source={isMotionReduced ? WELCOME_STILL : WELCOME_LOOP}
          // Apple's decoder plays animated WebP at the wrong frame rate.
          useAppleWebpCodec={false}
          style={styles.portrait}
        />
      </Entrance>
      <Entrance index={1} style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          No faces yet
        </AppText>
        <AppText color="secondaryText" align="center">
          Turn one photo into a 3D head that smiles, talks and becomes a video.
        </AppText>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  picture: { height: PICTURE_SIZE, aspectRatio: 1, flexShrink: 1 },
  portrait: {
    position: 'absolute',
    top: '11%',
    left: '11%',
    width: '78%',
    height: '78%',
    borderRadius: PICTURE_SIZE / 2,
  },
  text: { maxWidth: 300, gap: spacing.sm },
});
