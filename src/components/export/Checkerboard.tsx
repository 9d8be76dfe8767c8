import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** Fills its parent with the conventional pattern for transparency. */
export function Checkerboard(): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="checkerboard" width={24} height={24} patternUnits="userSpaceOnUse">
          <Rect width={24} height={24} fill={colors.text} />
          <Path d="M0 0h12v24h12V12H0z" fill={colors.photoFill} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}
