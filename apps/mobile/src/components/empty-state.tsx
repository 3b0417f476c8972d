import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../shared/theme';
import { Mascot, type MascotMood } from './mascot';
import { Text } from './text';
import { Tile } from './tile';

interface EmptyStateProps {
  mood: MascotMood;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ mood, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Tile tone="brand" size={sizes.mascotLarge + spacing.xxl} borderRadius={radius.round}>
          <Mascot mood={mood} size={sizes.mascotLarge} />
        </Tile>
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="muted" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.lg },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
