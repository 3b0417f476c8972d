import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import type { InsightsResponse } from '../../services/api/types';
import { spacing } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { CLOSED_STATUS_LABELS } from '../inventory/close-items';
import { describeTotal } from './insights-text';

export function TotalCards({ insights }: { insights: InsightsResponse }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { used_just_in_time, discarded, currency } = insights;
  const cards = [
    { label: 'Used just in time', ...describeTotal(used_just_in_time, currency) },
    { label: CLOSED_STATUS_LABELS.discarded, ...describeTotal(discarded, currency) },
  ];

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {cards.map(({ label, headline, detail }) => (
        <Card key={label} style={!isNarrow && styles.rowCard}>
          <View accessible style={styles.texts}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant="heading">{headline}</Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowCard: { flex: 1 },
  texts: { gap: spacing.xxs },
});
