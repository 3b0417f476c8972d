import { useState, type ReactNode } from 'react';
import { navigateBack, StackHeader } from '../../../components/headers';
import { showToast } from '../../../services/toast-store';
import { useMembership } from '../../household/membership-context';
import { AddModeSwitch } from '../add-modes';
import { useFilterStore } from '../filter-store';
import { addItems, type ItemDraft } from '../item-writes';
import { ItemFormScreen } from './item-form-screen';

export function AddItemScreen(): ReactNode {
  const membership = useMembership();
  const viewedLocation = useFilterStore((state) => state.location);
  const [savedCount, setSavedCount] = useState(0);

  function saveItem(draft: ItemDraft): void {
    addItems(membership, [draft]);
    showToast(`${draft.name} added to the ${draft.location}`);
  }

  return (
    <ItemFormScreen
      key={savedCount}
      header={<StackHeader title="Add item" exit="close" />}
      prefill={viewedLocation ? { location: viewedLocation } : {}}
      onSave={(draft) => {
        saveItem(draft);
        navigateBack();
      }}
      onSaveAndAddMore={(draft) => {
        saveItem(draft);
        setSavedCount(savedCount + 1);
      }}
    >
      <AddModeSwitch mode="manual" />
    </ItemFormScreen>
  );
}
