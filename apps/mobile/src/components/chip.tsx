import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../shared/theme';
import { Text } from './text';
import { Touchable } from './touchable';

const VERTICAL_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  icon?: LucideIcon;
  illustration?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon: Icon,
  illustration,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {Icon && (
        <Icon size={sizes.iconMedium} color={isSelected ? colors.primary : colors.onSurface} />
      )}
      {illustration}
      <Text variant="label" color={isSelected ? 'brand' : 'default'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.chip,
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  rowContent: {
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_HIT_SLOP,
  },
}));
