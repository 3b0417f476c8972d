import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import { CheckMark } from '../../components/check-mark';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { formatNumber } from '../../shared/number-format';
import { radius, sizes, spacing } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { getCategoryById } from '../household/categories';
import { ItemIllustration } from '../inventory/item-illustration';
import { formatQuantity } from '../inventory/quantity';
import type { SuggestionContext } from '../inventory/suggest-item-details';
import { ExpiryChip } from './expiry-chip';
import {
  changeRowValues,
  toItemDraft,
  toRowValues,
  type ReviewRow,
  type RowValues,
} from './review-row';
import { openRowEditor } from './row-editor-store';

interface ReviewListRowProps {
  row: ReviewRow;
  context: SuggestionContext;
  onChange: (row: ReviewRow) => void;
}

/** Returns "Butter", "Chickpeas × 2" or "Milk · 2 L". */
function formatTitle({ name, quantity = 1, unit = 'pcs' }: RowValues): string {
  if (unit !== 'pcs') return `${name} · ${formatQuantity(quantity, unit)}`;
  return quantity === 1 ? name : `${name} × ${formatNumber(quantity)}`;
}

export const ReviewListRow = memo(function ReviewListRow({
  row,
  context,
  onChange,
}: ReviewListRowProps): ReactNode {
  const { haptics } = useAdapters();
  const isNarrow = useIsNarrowLayout();
  const draft = toItemDraft(row.values, context);
  const title = formatTitle(draft);
  const categoryName = getCategoryById(context.categories, draft.category_id).name;

  function toggleRow(): void {
    haptics.playLightImpact();
    onChange({ ...row, isSelected: !row.isSelected });
  }

  function editRow(): void {
    openRowEditor({
      title: 'Edit item',
      prefill: row.values,
      onSave: (editedDraft) => {
        const values = toRowValues(editedDraft, row.values, context);
        onChange({ ...row, values, isSelected: true, isFood: true });
      },
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={draft.name}
        aria-checked={row.isSelected}
        onPress={toggleRow}
        style={[styles.checkbox, isNarrow && styles.stackedCheckbox]}
      >
        <CheckMark isChecked={row.isSelected} />
      </Touchable>
      <View style={[styles.content, isNarrow ? styles.stacked : styles.inline]}>
        <Touchable
          aria-label={`Edit ${title}, ${categoryName}`}
          onPress={editRow}
          style={[styles.summary, isNarrow && styles.stackedSummary]}
        >
          <ItemIllustration item={draft} />
          <View style={styles.texts}>
            <Text variant="name" color={row.isSelected ? 'default' : 'muted'}>
              {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={isNarrow ? 2 : 1}>
              {[categoryName, row.sourceText].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Touchable>
        {(row.isFood || row.isSelected) && (
          <View style={isNarrow && styles.stackedChip}>
            <ExpiryChip
              item={draft}
              today={context.today}
              onChange={(date) => onChange(changeRowValues(row, { expiry_date: date }))}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  checkbox: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stacked: { paddingBottom: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.chip,
  },
  texts: { flex: 1 },
  stackedCheckbox: { justifyContent: 'flex-start', paddingTop: spacing.lg },
  stackedSummary: { alignItems: 'flex-start', paddingBottom: spacing.sm },
  stackedChip: { alignSelf: 'flex-start', marginLeft: sizes.illustration + spacing.md },
});
