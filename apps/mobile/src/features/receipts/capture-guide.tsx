import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { lightTheme, sizes, spacing, useTheme } from '../../shared/theme';
import { Illustration } from '../foods/illustration';

const DRAWING_WIDTH = 148;
const DRAWING_HEIGHT = 184;
const PAPER_PATH =
  'M30 16h88a6 6 0 0 1 6 6v146l-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7V22a6 6 0 0 1 6-6z';
const CORNERS_PATH =
  'M2 30V14A12 12 0 0 1 14 2h16M118 2h16a12 12 0 0 1 12 12v16M146 154v16a12 12 0 0 1-12 12h-16M30 182H14a12 12 0 0 1-12-12v-16';
/** Paper is white in both colour schemes. */
const PAPER_COLORS = lightTheme.colors;
const NAME_WIDTHS = [46, 34, 52, 28, 42];

function ReceiptDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={DRAWING_WIDTH} height={DRAWING_HEIGHT}>
      <Path d={PAPER_PATH} fill={PAPER_COLORS.surface} />
      <Rect x={52} y={30} width={44} height={7} rx={3.5} fill={PAPER_COLORS.onSurfaceVariant} />
      {NAME_WIDTHS.map((nameWidth, index) => (
        <G key={nameWidth} fill={PAPER_COLORS.grey.accent} opacity={0.6}>
          <Rect x={36} y={52 + index * 16} width={nameWidth} height={5} rx={2.5} />
          <Rect x={98} y={52 + index * 16} width={14} height={5} rx={2.5} />
        </G>
      ))}
      <Rect x={36} y={138} width={26} height={7} rx={3.5} fill={PAPER_COLORS.primary} />
      <Rect x={92} y={138} width={20} height={7} rx={3.5} fill={PAPER_COLORS.primary} />
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function CaptureGuide(): ReactNode {
  return (
    <Card tone="brand" style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <View style={styles.foods}>
          <Illustration name="carrot" size={sizes.iconCircle} />
          <Illustration name="bread" size={sizes.iconCircle} />
        </View>
        <ReceiptDrawing />
        <View style={styles.foods}>
          <Illustration name="cheese-wedge" size={sizes.iconCircle} />
          <Illustration name="broccoli" size={sizes.iconCircle} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        A whole shop from one photo
      </Text>
      <Text color="muted" isCentered>
        We find the food and suggest the dates.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  picture: { flexDirection: 'row', justifyContent: 'space-evenly', marginBottom: spacing.lg },
  foods: { justifyContent: 'space-around' },
});
