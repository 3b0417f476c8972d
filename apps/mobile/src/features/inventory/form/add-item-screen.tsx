import { useState, type ReactNode } from 'react';
import { navigateBack } from '../../../components/navigate-back';
import { useMembership } from '../../household/membership-context';
import { AddModeSwitch } from '../add-modes';
import { useFilterStore } from '../filter-store';
import { saveNewItem } from '../save-new-item';
import { ItemFormScreen } from './item-form-screen';

export function AddItemScreen(): ReactNode {
  const membership = useMembership();
  const viewedLocation = useFilterStore((state) => state.location);
  const [savedCount, setSavedCount] = useState(0);

  return (
    <ItemFormScreen
      key={savedCount}
      title="Add item"
      prefill={viewedLocation ? { location: viewedLocation } : {}}
      onSave={(draft) => {
        saveNewItem(membership, draft);
        navigateBack();
      }}
      secondaryAction={{
        label: 'Save, add more',
        onSave: (draft) => {
          saveNewItem(membership, draft);
          setSavedCount(savedCount + 1);
        },
      }}
    >
      <AddModeSwitch mode="manual" />
    </ItemFormScreen>
  );
}
