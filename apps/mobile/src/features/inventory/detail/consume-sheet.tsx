import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../components/sheet';
import type { Item } from '../../../services/api/types';
import { CloseButtons } from '../close-buttons';
import type { ClosedStatus } from '../close-items';
import { PortionField } from './portion-field';
import { getHalfQuantity, hasMultiplePieces } from './portions';

interface ConsumeSheetProps {
  item: Item;
  onConsume: (quantity: number, status: ClosedStatus) => void;
  onClose: () => void;
}

export function ConsumeSheet({ item, onConsume, onClose }: ConsumeSheetProps): ReactNode {
  const initialQuantity = hasMultiplePieces(item) ? 1 : getHalfQuantity(item);
  const [quantity, setQuantity] = useState<number | undefined>(initialQuantity);

  function consumePortion(status: ClosedStatus): void {
    if (quantity === undefined) return;
    onClose();
    onConsume(quantity, status);
  }

  return (
    <Sheet title="Use some" onClose={onClose}>
      <PortionField item={item} initialQuantity={initialQuantity} onChange={setQuantity} />
      <CloseButtons onPress={consumePortion} />
    </Sheet>
  );
}
