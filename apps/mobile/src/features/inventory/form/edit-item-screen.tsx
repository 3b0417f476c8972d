import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { IconButton } from '../../../components/icon-button';
import type { Item } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { pickChangedFields } from '../../../shared/objects';
import { useMembership } from '../../household/membership-context';
import { deleteItem, updateItems, type ItemDraft } from '../item-writes';
import { MissingItemScreen } from '../missing-item-screen';
import { useActiveItem } from '../use-active-item';
import { ItemFormScreen } from './item-form-screen';

function EditItemForm({ item, onDelete }: { item: Item; onDelete: () => void }): ReactNode {
  const membership = useMembership();
  // Changes are measured from the values that the form opened with, so that saving does not revert
  // a field that another member has changed since.
  const [initialItem] = useState(item);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function saveItem(draft: ItemDraft): void {
    const changes = pickChangedFields(initialItem, draft);
    if (Object.keys(changes).length > 0) {
      showToast(`${draft.name} updated`, updateItems(membership, [item], changes));
    }
    router.dismissAll();
  }

  return (
    <ItemFormScreen
      title="Edit item"
      headerAction={
        <IconButton icon={Trash} label="Delete" onPress={() => setIsConfirmingDelete(true)} />
      }
      prefill={initialItem}
      savedItem={initialItem}
      canLeaveUnsaved={isConfirmingDelete}
      onSave={saveItem}
    >
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${item.name}?`}
          message="It will be removed for everyone, and won't count as used or thrown away."
          confirmLabel="Delete item"
          isDestructive
          onConfirm={onDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ItemFormScreen>
  );
}

export function EditItemScreen({ itemId }: { itemId: string }): ReactNode {
  const membership = useMembership();
  const { item, retainItem } = useActiveItem(itemId);
  if (!item) return <MissingItemScreen />;

  return (
    <EditItemForm
      item={item}
      onDelete={() => {
        retainItem();
        deleteItem(membership, item);
        showToast(`${item.name} deleted`);
        router.dismissAll();
      }}
    />
  );
}
