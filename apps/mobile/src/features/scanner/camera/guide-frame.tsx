import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../shared/theme';

// The frame is 260 x 152 with its top left corner at the origin. The view box adds its margins.
const VIEW_BOX = '-44 -104 348 360';
const FRAME_PATH =
  'M20 0H240A20 20 0 0 1 260 20V132A20 20 0 0 1 240 152H20A20 20 0 0 1 0 132V20A20 20 0 0 1 20 0Z';
/** Much larger than the view box, so that it covers a camera picture of any aspect ratio. */
const BACKDROP_PATH = 'M-2000 -2000H2000V2000H-2000Z';
const CORNERS_PATH = [
  'M0 40V20A20 20 0 0 1 20 0H40',
  'M220 0H240A20 20 0 0 1 260 20V40',
  'M260 112V132A20 20 0 0 1 240 152H220',
  'M40 152H20A20 20 0 0 1 0 132V112',
].join('');
const CORNER_STROKE_WIDTH = 4;
const BACKDROP_OPACITY = 0.45;

/** Dims the camera picture around a frame in its centre, which stays visible on a white pack. */
export function GuideFrame(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={BACKDROP_PATH + FRAME_PATH}
          fillRule="evenodd"
          fill={colors.cameraBackground}
          fillOpacity={BACKDROP_OPACITY}
        />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onCamera}
          strokeWidth={CORNER_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
