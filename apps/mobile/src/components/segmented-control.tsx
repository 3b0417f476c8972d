import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  opacity,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../shared/theme';
import { useIsNarrowLayout } from '../shared/use-is-narrow-layout';
import { Text } from './text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label: groupLabel,
  segments,
  value: selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.track}>
      {segments.map(({ value, label, icon: Icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? colors.onSurface : colors.onSurfaceVariant;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            {Icon && !isNarrow && <Icon size={sizes.iconMedium} color={color} />}
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ color }}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
  pressed: { opacity: opacity.pressed },
}));
