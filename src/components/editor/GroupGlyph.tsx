import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { computeBounds } from '../../core/layout/geometry';
import { createOutlinePath } from '../../core/layout/outline';
import { projectPoint } from '../../core/layout/viewport';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import type { FeatureGroupId } from '../../types/layout';

const WIDTH = 30;
const HEIGHT = 22;
const STROKE_WIDTH = 1.5;

interface GroupGlyphProps {
  groupId: FeatureGroupId;
  color: ColorName;
}

/** The group's template outline as an icon. */
export function GroupGlyph({ groupId, color }: GroupGlyphProps): ReactElement {
  const { points } = getFeatureGroup(TEMPLATE_LAYOUT, groupId);
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const scale = Math.min(
    (WIDTH - 2 * STROKE_WIDTH) / (maxX - minX),
    (HEIGHT - 2 * STROKE_WIDTH) / (maxY - minY),
  );
  const viewport = {
    scale,
    offsetX: (WIDTH - (minX + maxX) * scale) / 2,
    offsetY: (HEIGHT - (minY + maxY) * scale) / 2,
  };
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={createOutlinePath({
          groupId,
          points: points.map((point) => projectPoint(viewport, point)),
        })}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
