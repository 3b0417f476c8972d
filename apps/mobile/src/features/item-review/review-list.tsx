import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/card';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { Touchable } from '../../components/touchable';
import { formatCount } from '../../shared/text';
import { sizes, spacing, useTheme } from '../../shared/theme';
import type { SuggestionContext } from '../inventory/suggest-item-details';
import { ReviewListRow } from './review-list-row';
import type { ReviewRow } from './review-row';

export interface ReviewRowsState {
  rows: ReviewRow[];
  setRows: (updateRows: (rows: ReviewRow[]) => ReviewRow[]) => void;
}

function NonFoodGroup({ children }: { children: ReactNode[] }): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <RowGroup>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.groupHeader}
      >
        <Text variant="label" color="muted">
          {formatCount(children.length, "line that doesn't", "lines that don't")} look like food
        </Text>
        <Chevron size={sizes.iconMedium} color={colors.onSurface} />
      </Touchable>
      {isExpanded && children}
    </RowGroup>
  );
}

export function ReviewList({
  rows,
  setRows,
  context,
}: ReviewRowsState & { context: SuggestionContext }): ReactNode {
  const foodRows = rows.filter((row) => row.isFood);
  const nonFoodRows = rows.filter((row) => !row.isFood);
  const selectedCount = rows.filter((row) => row.isSelected).length;

  const replaceRow = useCallback(
    (changedRow: ReviewRow) =>
      setRows((current) => current.map((row) => (row.id === changedRow.id ? changedRow : row))),
    [setRows],
  );

  function toggleAllRows(): void {
    setRows((current) =>
      current.map((row) => ({ ...row, isSelected: selectedCount === 0 && row.isFood })),
    );
  }

  function renderRow(row: ReviewRow): ReactNode {
    return <ReviewListRow key={row.id} row={row} context={context} onChange={replaceRow} />;
  }

  return (
    <>
      {foodRows.length > 0 && (
        <>
          <Section
            title={`${selectedCount} selected`}
            action={
              <TextButton
                label={selectedCount === 0 ? 'Select all' : 'Select none'}
                onPress={toggleAllRows}
              />
            }
          />
          <RowGroup>{foodRows.map(renderRow)}</RowGroup>
        </>
      )}
      {nonFoodRows.length > 0 && <NonFoodGroup>{nonFoodRows.map(renderRow)}</NonFoodGroup>}
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
