import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';
import type { ExpressionId, ReactionId } from '../../types/animation';

const DOT_EYES = 'M11.5 14.2v.6M20.5 14.2v.6';
const WIDE_EYES =
  'M10.2 13.8a1.3 1.3 0 1 0 2.6 0 1.3 1.3 0 1 0-2.6 0M19.2 13.8a1.3 1.3 0 1 0 2.6 0 1.3 1.3 0 1 0-2.6 0';

/** Brows, eyes and mouth in a 32×32 view box. The icon font lacks surprise and fear. */
const FEATURE_PATHS: Record<ExpressionId | ReactionId, string> = {
  happiness: 'M9.3 13.5q2.2-3 4.4 0M18.3 13.5q2.2-3 4.4 0M10 18.2h12a6 6 0 0 1-12 0z',
  anger: `M9 10.2l5 2.6M23 10.2l-5 2.6M11.5 15v.4M20.5 15v.4M11 23v-1q0-2 2-2h6q2 0 2 2v1z`,
  surprise: `M9.3 9.6q2-2 4.2-.9M22.7 9.6q-2-2-4.2-.9${WIDE_EYES}M13.4 21.8a2.6 3.3 0 1 0 5.2 0 2.6 3.3 0 1 0-5.2 0`,
  sadness: `M8.8 11.6l4.2-2M23.2 11.6l-4.2-2${DOT_EYES}M11.3 23q4.7-5 9.4 0`,
  fear: `M8.8 10.4l4.2-2M23.2 10.4l-4.2-2${WIDE_EYES}M10.5 23.4q.8-4.2 5.5-4.2t5.5 4.2q-5.5-1.4-11 0z`,
  disgust: 'M9.6 11l3.8 2-3.8 2M22.4 11l-3.8 2 3.8 2M10.4 22.6q2.4-4.4 5.4-1.8t5.8-.6',
  laugh:
    'M9.6 10.4l3.6 2-3.6 2M22.4 10.4l-3.6 2 3.6 2M9.2 18h13.6a6.8 7.2 0 0 1-13.6 0zM13 24q3-2.6 6 0',
  kiss: 'M9.3 13q2.2 2.4 4.4 0M18.3 13q2.2 2.4 4.4 0M15 18.6c4-.6 4.2 2.6 1 3 3.2.4 3 3.6-1 3',
  tongueOut: 'M11.5 12.4v.6M20.5 12.4v.6M10 18.2q6 2.2 12 0M13 19.2v3a3 3 0 0 0 6 0v-3',
  eyeRoll:
    'M8.2 14a3.1 3.1 0 1 0 6.2 0 3.1 3.1 0 1 0-6.2 0M17.6 14a3.1 3.1 0 1 0 6.2 0 3.1 3.1 0 1 0-6.2 0M11.6 12.2l.9.5M21 12.2l.9.5M12.8 22.4h6.4',
  cry: 'M8.8 13.4q2.8.4 4.6-1.8M23.2 13.4q-2.8.4-4.6-1.8M9.2 17v3M22.8 17v3M12.6 24q0-4.6 3.4-4.6t3.4 4.6q-3.4-1.2-6.8 0z',
  raisedEyebrow: 'M9.2 11.4l4.4.6M18 9.4q2.6-2.8 5.2 0M11.5 15v.4M20.5 14v.6M12.2 22.2l7.6-1.2',
  nod: 'M13.6 8.2l2.4-2.2 2.4 2.2M13.6 11.4l2.4 2.2 2.4-2.2M10.8 17.2v.6M21.2 17.2v.6M12.2 22.6q3.8 3.2 7.6 0',
  shake:
    'M13.6 6.8l-2.4 2.3 2.4 2.3M18.4 6.8l2.4 2.3-2.4 2.3M10.8 16.4v.6M21.2 16.4v.6M12.4 23.6q3.6-2.4 7.2 0',
};

interface ExpressionIconProps {
  expressionId: ExpressionId | ReactionId;
  size: number;
  color: ColorName;
}

export function ExpressionIcon({ expressionId, size, color }: ExpressionIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={16} cy={16} r={14.5} />
        <Path d={FEATURE_PATHS[expressionId]} />
      </G>
    </Svg>
  );
}
