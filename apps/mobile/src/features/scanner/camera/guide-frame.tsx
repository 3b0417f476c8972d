import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, useTheme } from '../../../shared/theme';

const VIEW_BOX = '0 0 264 156';
const CORNERS_PATH = [
  'M2 42V22A20 20 0 0 1 22 2H42',
  'M222 2H242A20 20 0 0 1 262 22V42',
  'M262 114V134A20 20 0 0 1 242 154H222',
  'M42 154H22A20 20 0 0 1 2 134V114',
].join('');

/** Four corner marks in the centre of the camera picture. */
export function GuideFrame(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="74%" height="46%" viewBox={VIEW_BOX}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onCamera}
          strokeWidth={spacing.xs}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
