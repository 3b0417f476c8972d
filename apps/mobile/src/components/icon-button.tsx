import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles, opacity, radius, sizes, useTheme } from '../shared/theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name of the action. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={sizes.icon} color={colors.onSurface} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
  },
  disabled: { opacity: opacity.disabled },
}));
