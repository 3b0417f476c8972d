import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { opacity, radius, sizes, spacing, useTheme } from '../shared/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'danger' | 'neutral';
  icon?: LucideIcon;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.primary },
    danger: { backgroundColor: colors.red.container, color: colors.red.text },
    neutral: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={sizes.iconMedium} color={color} />}
      {Icon && !isLoading && <Icon size={sizes.iconMedium} color={color} />}
      <Text variant="name" isCentered style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: opacity.disabled },
});
