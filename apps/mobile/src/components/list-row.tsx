import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme, type Tone } from '../shared/theme';
import { useIsNarrowLayout } from '../shared/use-is-narrow-layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  description?: string;
  /** Short text at the end of the row. It moves below the title in a narrow layout. */
  value?: string;
  valueIcon?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a checkbox for assistive technology. */
  isChecked?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'link';
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  description,
  value,
  valueIcon,
  leading,
  trailing,
  isChecked,
  role = isChecked === undefined ? 'button' : 'checkbox',
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const valueText = value !== undefined && (
    <Text variant="label" color="muted" style={!isNarrow && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text color={titleTone}>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueIcon}
      {!isNarrow && valueText}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <ChevronRight size={sizes.iconMedium} color={colors.onSurface} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
