import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { createThemedStyles, radius, sizes, spacing, useTheme, type Tone } from '../shared/theme';

interface CardProps {
  /** Tints the card and hides its border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, style, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const tintStyle = tone && { backgroundColor: colors[tone].container, borderWidth: 0 };
  return <View style={[styles.card, tintStyle, style]}>{children}</View>;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  rowGroup: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
}));
