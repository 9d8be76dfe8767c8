import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { FACE_GUIDE } from '../../constants/limits';
import { colors } from '../../constants/theme';

/** The oval's radii, and its centre's offset below the eye line, in pupil distances. */
const OVAL = { radiusX: 1.2, radiusY: 1.7, offsetY: 0.18 };

interface FaceGuideProps {
  /** Side length in points of the frame that the guide fills. */
  size: number;
}

/** The dashed oval, eye line and centre line that mark a centred face. */
export function FaceGuide({ size }: FaceGuideProps): ReactElement {
  const unit = FACE_GUIDE.pupilDistance * size;
  const eyeY = FACE_GUIDE.eyeLineY * size;
  const centerX = size / 2;
  const centerY = eyeY + OVAL.offsetY * unit;
  const radiusX = OVAL.radiusX * unit;
  const radiusY = OVAL.radiusY * unit;
  const axesPath = `M${centerX - radiusX} ${eyeY}h${2 * radiusX}M${centerX} ${centerY - radiusY}v${2 * radiusY}`;
  const oval = { cx: centerX, cy: centerY, rx: radiusX, ry: radiusY };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width={size} height={size}>
        <G fill="none" strokeDasharray="6 6" strokeLinecap="round">
          <Ellipse {...oval} stroke={colors.overlayShadow} strokeWidth={3.5} />
          <Ellipse {...oval} stroke={colors.text} strokeWidth={1.5} />
          <Path d={axesPath} stroke={colors.text} strokeOpacity={0.55} strokeDasharray="3 5" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
});
