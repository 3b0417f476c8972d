import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import type { Item } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { pickChangedFields } from '../../../shared/objects';
import { useToday } from '../../../shared/use-today';
import { useMembership } from '../../household/membership-context';
import { ExpiryField } from '../form/expiry-field';
import { LocationField } from '../form/location-field';
import { updateItemPortion } from '../item-writes';
import { proposeChanges, type StorageAction } from '../storage-actions';
import { PortionField } from './portion-field';
import { describePortion, getOpeningQuantity } from './portions';
import { STORAGE_ACTION_TEXTS } from './storage-action-texts';

interface StorageActionSheetProps {
  item: Item;
  action: StorageAction;
  onClose: () => void;
}

export function StorageActionSheet({ item, action, onClose }: StorageActionSheetProps): ReactNode {
  const membership = useMembership();
  const proposedChanges = proposeChanges(action, item, useToday());
  const [changes, setChanges] = useState(proposedChanges);
  const initialQuantity = action === 'open' ? getOpeningQuantity(item) : item.quantity;
  const [quantity, setQuantity] = useState<number | undefined>(initialQuantity);
  const { icon, title, confirmLabel, pastParticiple } = STORAGE_ACTION_TEXTS[action];
  const isDateSuggested =
    changes.expiry_date === proposedChanges.expiry_date && changes.expiry_date !== item.expiry_date;

  function applyAction(): void {
    if (quantity === undefined) return;
    const undo = updateItemPortion(membership, item, quantity, pickChangedFields(item, changes));
    showToast(`${describePortion(item, quantity)} ${pastParticiple}`, undo);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PortionField item={item} initialQuantity={initialQuantity} onChange={setQuantity} />
      {action !== 'freeze' && (
        <LocationField
          value={changes.location}
          onChange={(location) => setChanges({ ...changes, location })}
        />
      )}
      <ExpiryField
        value={changes.expiry_date}
        isSuggested={isDateSuggested}
        onChange={(date) => setChanges({ ...changes, expiry_date: date })}
      />
      <Button label={confirmLabel} icon={icon} onPress={applyAction} />
    </Sheet>
  );
}
