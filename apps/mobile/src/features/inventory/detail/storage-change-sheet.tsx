import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Snowflake from 'lucide-react-native/icons/snowflake';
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
import { describePortion, PortionField } from './portion-field';
import { proposeEdits, type StorageChange } from './storage-changes';

interface StorageChangeTexts {
  icon: LucideIcon;
  title: string;
  confirmLabel: string;
  pastParticiple: string;
}

export const STORAGE_CHANGES: Record<StorageChange, StorageChangeTexts> = {
  freeze: {
    icon: Snowflake,
    title: 'Freeze it',
    confirmLabel: 'Move to the freezer',
    pastParticiple: 'frozen',
  },
  thaw: {
    icon: Droplets,
    title: 'Thaw',
    confirmLabel: 'Take out of the freezer',
    pastParticiple: 'taken out to thaw',
  },
  open: {
    icon: PackageOpen,
    title: 'Opened',
    confirmLabel: 'Mark as opened',
    pastParticiple: 'opened',
  },
};

interface StorageChangeSheetProps {
  item: Item;
  change: StorageChange;
  onClose: () => void;
}

export function StorageChangeSheet({ item, change, onClose }: StorageChangeSheetProps): ReactNode {
  const membership = useMembership();
  const proposal = proposeEdits(change, item, useToday());
  const [edits, setEdits] = useState(proposal);
  const [quantity, setQuantity] = useState<number | undefined>(item.quantity);
  const { icon, title, confirmLabel, pastParticiple } = STORAGE_CHANGES[change];
  const isDateSuggested =
    edits.expiry_date === proposal.expiry_date && edits.expiry_date !== item.expiry_date;

  function applyChange(): void {
    if (quantity === undefined) return;
    const undo = updateItemPortion(membership, item, quantity, pickChangedFields(item, edits));
    showToast(`${describePortion(item, quantity)} ${pastParticiple}`, undo);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PortionField item={item} initialQuantity={item.quantity} onChange={setQuantity} />
      {change !== 'freeze' && (
        <LocationField
          value={edits.location}
          onChange={(location) => setEdits({ ...edits, location })}
        />
      )}
      <ExpiryField
        value={edits.expiry_date}
        isSuggested={isDateSuggested}
        onChange={(date) => setEdits({ ...edits, expiry_date: date })}
      />
      <Button label={confirmLabel} icon={icon} onPress={applyChange} />
    </Sheet>
  );
}
