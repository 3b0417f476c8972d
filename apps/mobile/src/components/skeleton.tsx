import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Blocks in the shape of a list, shown during its first load. */
export function Skeleton({ rowCount = 6, rowHeight = sizes.itemCard }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { height: rowHeight, opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '60%' }]} />
            <View style={[styles.line, { width: '35%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.itemCard,
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radius.round, backgroundColor: colors.surfaceVariant },
}));
