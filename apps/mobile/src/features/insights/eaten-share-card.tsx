import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Mascot } from '../../components/mascot';
import { Text } from '../../components/text';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { describeTrend, formatShare } from './insights-text';
import type { Period } from './periods';

const MIN_CHEERING_SHARE = 0.8;

interface EatenShareCardProps {
  share: number;
  previousShare: number | null;
  period: Period;
}

export function EatenShareCard({ share, previousShare, period }: EatenShareCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card tone="brand" style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="display" color="brand" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatShare(share)}
        </Text>
        <Text variant="name">of your food got eaten</Text>
        <Text variant="caption" color="muted">
          {describeTrend(share, previousShare, period)}
        </Text>
      </View>
      <Mascot
        mood={share >= MIN_CHEERING_SHARE ? 'cheering' : 'happy'}
        size={isNarrow ? sizes.mascotSmall : sizes.tileLarge}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
