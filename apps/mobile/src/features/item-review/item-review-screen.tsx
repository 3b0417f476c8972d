import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { MascotCard, type MascotMessage } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import type { AddedVia } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { describeItems, type ItemDraft } from '../inventory/item-writes';
import { useSuggestionContext } from '../inventory/use-suggestion-context';
import { BulkEditSheet } from './bulk-edit-sheet';
import { ReviewList, type ReviewRowsState } from './review-list';
import {
  changeRowValues,
  createReviewRow,
  toItemDraft,
  toRowValues,
  type RowValues,
} from './review-row';
import { openRowEditor, resetRowEditor } from './row-editor-store';

export interface ReviewedItem {
  rowId: string;
  draft: ItemDraft;
}

interface ItemReviewScreenProps extends ReviewRowsState {
  title: string;
  /** Overrides parts of the mascot's card above the list. */
  summary: Pick<MascotMessage, 'title'> & Partial<MascotMessage>;
  addedVia: AddedVia;
  /** Called at most once, with the selected rows. */
  onAdd: (reviewedItems: ReviewedItem[]) => void;
  /** Shown below the list. */
  children?: ReactNode;
}

/** A list of items to check, edit and add together. */
export function ItemReviewScreen({
  title,
  summary,
  addedVia,
  rows,
  setRows,
  onAdd,
  children,
}: ItemReviewScreenProps): ReactNode {
  const context = useSuggestionContext();
  const { discardDialog, saveOnce } = useDiscardGuard(true);
  const [isBulkEditing, setIsBulkEditing] = useState(false);
  const selectedRows = rows.filter((row) => row.isSelected);
  const isSelectionEmpty = selectedRows.length === 0;

  useEffect(() => {
    return () => resetRowEditor();
  }, []);

  function appendRow(draft: ItemDraft): void {
    const row = createReviewRow(toRowValues(draft, {}, context));
    setRows((current) => [...current, row]);
  }

  function changeSelectedRows(changes: Partial<RowValues>): void {
    setRows((current) =>
      current.map((row) => (row.isSelected ? changeRowValues(row, changes) : row)),
    );
    showToast(`${describeItems(selectedRows.map((row) => row.values))} changed`);
  }

  function addSelectedRows(): void {
    onAdd(
      selectedRows.map(({ id, values }) => ({
        rowId: id,
        draft: { ...toItemDraft(values, context), added_via: addedVia },
      })),
    );
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit selected"
      isDisabled={isSelectionEmpty}
      onPress={() => setIsBulkEditing(true)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={title} action={editButton} />}
      footer={
        <Button
          label={`Add selected (${selectedRows.length})`}
          isDisabled={isSelectionEmpty}
          onPress={() => saveOnce(addSelectedRows)}
        />
      }
    >
      <MascotCard
        mood="cheering"
        tone="brand"
        message="Dates are suggestions. Tap a row to edit."
        {...summary}
      />
      <ReviewList rows={rows} setRows={setRows} context={context} />
      <RowGroup>
        <ListRow
          title="Add a missed item"
          leading={<IconCircle icon={Plus} />}
          onPress={() => openRowEditor({ title: 'Missed item', prefill: {}, onSave: appendRow })}
        />
      </RowGroup>
      {children}
      {isBulkEditing && (
        <BulkEditSheet
          rowCount={selectedRows.length}
          onApply={changeSelectedRows}
          onClose={() => setIsBulkEditing(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
