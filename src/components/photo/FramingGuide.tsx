import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../constants/theme';
import { getGroupCenter } from '../../core/layout/featureGroups';
import { createOutlinePath } from '../../core/layout/outline';
import { projectPoint } from '../../core/layout/viewport';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import { FaceGuide } from '../common/FaceGuide';
import { PhotoFrame } from '../common/PhotoFrame';

/** Places the template in a drawing of 100×100 units. */
const VIEWPORT = { scale: 112, offsetX: -6, offsetY: -11 };
const SHOULDERS_PATH =
  'M10 100C13 90 27 89 37 85Q41 83 41 79Q50 85 59 79Q59 83 63 85C73 89 87 90 90 100Z';

const FEATURES_PATH = TEMPLATE_LAYOUT.filter(({ groupId }) => groupId !== 'contour')
  .map(({ groupId, points }) =>
    createOutlinePath({ groupId, points: points.map((point) => projectPoint(VIEWPORT, point)) }),
  )
  .join('');

const PUPILS = TEMPLATE_LAYOUT.filter(({ groupId }) => groupId.startsWith('eye')).map((group) =>
  projectPoint(VIEWPORT, getGroupCenter(group)),
);

interface FramingGuideProps {
  size: number;
}

/** A line drawing of a well-framed face. */
export function FramingGuide({ size }: FramingGuideProps): ReactElement {
  const unit = size / 100;
  const guideSize = VIEWPORT.scale * unit;
  const guideFrame = {
    left: VIEWPORT.offsetX * unit,
    top: VIEWPORT.offsetY * unit,
    width: guideSize,
    height: guideSize,
  };
  return (
    <PhotoFrame aria-hidden size={size}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="framingGlow" cx="50%" cy="45%" r="60%">
            <Stop offset={0} stopColor={colors.deepAccent} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.deepAccent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="framingShoulders" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#framingGlow)" />
        <Path d={SHOULDERS_PATH} fill="url(#framingShoulders)" />
        <Path
          d={FEATURES_PATH}
          fill="none"
          stroke={colors.lightAccent}
          strokeWidth={0.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G fill={colors.lightAccent}>
          {PUPILS.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={1.3} />
          ))}
        </G>
      </Svg>
      <View style={[styles.guide, guideFrame]}>
        <FaceGuide size={guideSize} />
      </View>
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute' },
});
