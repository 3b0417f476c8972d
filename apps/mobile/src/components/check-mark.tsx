import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, useTheme } from '../shared/theme';

/** A decorative checkbox. The enclosing pressable has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={sizes.iconMedium} color={colors.onPrimary} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: sizes.focusBorder,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
