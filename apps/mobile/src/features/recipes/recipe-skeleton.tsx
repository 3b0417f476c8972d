import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/card';
import { createThemedStyles, radius, spacing } from '../../shared/theme';
import { COVER_HEIGHT } from './recipe-cover';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['65%', '45%', '80%'] as const;

export function RecipeSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Finding recipes"
      style={styles.list}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <RowGroup key={index}>
          <View style={styles.card}>
            <View style={styles.cover} />
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </RowGroup>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  card: { gap: spacing.lg, paddingBottom: spacing.xl },
  cover: { height: COVER_HEIGHT, backgroundColor: colors.surfaceVariant },
  line: {
    height: spacing.lg,
    marginLeft: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
