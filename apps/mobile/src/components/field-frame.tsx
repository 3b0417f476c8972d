import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '../shared/announcements';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface FieldFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box of an input. */
export function FieldFrame({ isFocused, hasError, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

interface FieldButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A field whose value is chosen in a picker instead of typed. */
export function FieldButton({
  accessibilityLabel,
  onPress,
  children,
}: FieldButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        {children}
      </Touchable>
    </FieldFrame>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="red">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    // Reserves the width that the border gains on focus, so that the content does not move.
    padding: sizes.focusBorder - sizes.border,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: sizes.focusBorder, borderColor: colors.primary },
  invalid: { borderColor: colors.red.text },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.control,
  },
}));
