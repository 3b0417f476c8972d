import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/badge';
import { Text } from '../../../components/text';
import { Tile } from '../../../components/tile';
import type { Category, Item } from '../../../services/api/types';
import { capitalizeText } from '../../../shared/text';
import { COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { ItemIllustration } from '../item-illustration';
import { describeDaysLeft, type Urgency } from '../urgency';
import { UrgencyBadge } from '../urgency-badge';

const MAX_TITLE_LENGTH = 24;

interface ItemSummaryProps {
  item: Item;
  category: Category;
  daysLeft: number | null;
  urgency: Urgency;
}

export function ItemSummary({ item, category, daysLeft, urgency }: ItemSummaryProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.summary, !isNarrow && styles.sideBySide]}>
      <Tile tone={urgency} size={sizes.tileLarge} borderRadius={radius.card}>
        <ItemIllustration item={item} size={sizes.illustrationLarge} />
      </Tile>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={item.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {item.name}
        </Text>
        <Text color="muted">{[item.brand, category.name].filter(Boolean).join(' · ')}</Text>
        <View style={styles.badges}>
          <UrgencyBadge urgency={urgency} label={capitalizeText(describeDaysLeft(daysLeft))} />
          {item.opened && <Badge label="Opened" tone="grey" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
