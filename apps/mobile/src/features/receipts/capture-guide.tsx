import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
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
const SHOP_NAME_PATH = 'M55 34h38';
const ROWS_PATH =
  'M39 55h41m20 0h9M39 71h29m32 0h9M39 87h47m14 0h9M39 103h23m38 0h9M39 119h37m24 0h9';
const TOTAL_PATH = 'M40 141h19m36 0h13';
/** Paper is white in both colour schemes. */
const PAPER_COLORS = lightTheme.colors;

function ReceiptDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={DRAWING_WIDTH} height={DRAWING_HEIGHT}>
      <Path d={PAPER_PATH} fill={PAPER_COLORS.surface} />
      <G fill="none" strokeLinecap="round">
        <Path d={SHOP_NAME_PATH} stroke={PAPER_COLORS.onSurfaceVariant} strokeWidth={7} />
        <Path d={ROWS_PATH} stroke={PAPER_COLORS.outlineVariant} strokeWidth={5} />
        <Path d={TOTAL_PATH} stroke={PAPER_COLORS.primary} strokeWidth={7} />
        <Path d={CORNERS_PATH} stroke={colors.primary} strokeWidth={4} />
      </G>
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
