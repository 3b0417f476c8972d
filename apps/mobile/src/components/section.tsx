import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../shared/theme';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** A `TextButton` at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A small label above a field or a group of rows. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text variant="label" color="muted">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
