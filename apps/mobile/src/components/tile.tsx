import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme, type Tone } from '../shared/theme';

interface TileProps {
  tone: Tone;
  size?: number;
  borderRadius?: number;
  children: ReactNode;
}

/** A tinted square behind a decorative icon or illustration. */
export function Tile({
  tone,
  size = sizes.touchTarget,
  borderRadius = radius.control,
  children,
}: TileProps): ReactNode {
  const backgroundColor = useTheme().colors[tone].container;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
