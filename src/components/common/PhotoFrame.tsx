import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';
import { ScanLine } from './ScanLine';

const BRACKET_LENGTH = 34;
const BRACKET_WIDTH = 3;
const INSET = BRACKET_WIDTH / 2;
const ARC_RADIUS = radii.card - INSET;
const BRACKET_PATH = `M${INSET} ${BRACKET_LENGTH}V${radii.card}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${radii.card} ${INSET}H${BRACKET_LENGTH}`;

interface PhotoFrameProps extends ViewProps {
  /** Side length in points. */
  size: number;
  /** Set only while detection or generation runs. */
  isScanning?: boolean;
  children?: ReactNode;
}

/** A rounded square that clips its children, with a bracket on each corner. */
export function PhotoFrame({
  size,
  isScanning = false,
  style,
  children,
  ...viewProps
}: PhotoFrameProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.frame, { width: size, height: size }, style]}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.decoration]}>
        {isScanning && <ScanLine distance={size} />}
        <Svg width={size} height={size}>
          {[0, 90, 180, 270].map((angle) => (
            <Path
              key={angle}
              d={BRACKET_PATH}
              transform={`rotate(${angle} ${size / 2} ${size / 2})`}
              fill="none"
              stroke={colors.accent}
              strokeWidth={BRACKET_WIDTH}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  decoration: { pointerEvents: 'none' },
});
