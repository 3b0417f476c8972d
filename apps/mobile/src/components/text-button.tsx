import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { opacity, sizes, spacing, useTheme, type Tone } from '../shared/theme';
import { Text } from './text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon: Icon,
  tone = 'brand',
  accessibilityLabel,
}: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {Icon && <Icon size={sizes.iconMedium} color={colors[tone].text} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    // The touch target overlaps the surrounding gaps, so that the label aligns with adjacent text.
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: opacity.pressed },
});
