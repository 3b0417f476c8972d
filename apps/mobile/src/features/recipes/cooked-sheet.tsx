import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { CheckRow } from '../../components/check-row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { SeedKey } from '../../services/api/types';
import { toggleValue } from '../../shared/arrays';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { closeItems } from '../inventory/close-items';
import { ItemIllustration } from '../inventory/item-illustration';
import { useItems } from '../inventory/item-queries';
import { formatQuantity } from '../inventory/quantity';
import { describeDaysLeft, getDaysLeft } from '../inventory/urgency';
import type { RecipeSuggestion } from './rank-recipes';

/** One recipe rarely finishes the milk or the cheese. */
const PRESELECTED_SEED_KEYS: SeedKey[] = ['meat', 'fish', 'produce'];

interface CookedSheetProps {
  suggestion: RecipeSuggestion;
  onClose: () => void;
}

/** Asks which of a recipe's items were used up. */
export function CookedSheet({ suggestion, onClose }: CookedSheetProps): ReactNode {
  const membership = useMembership();
  const today = useToday();
  const { rows: activeItems } = useItems();
  const { selectedFoods, otherFoods } = suggestion;
  const [checkedIds, setCheckedIds] = useState(
    selectedFoods
      .filter(({ food }) => PRESELECTED_SEED_KEYS.includes(food.seedKey))
      .map(({ item }) => item.id),
  );
  // Another member can change or close an item while the sheet is open.
  const items = [...selectedFoods, ...otherFoods].flatMap(
    ({ item }) => activeItems.find(({ id }) => id === item.id) ?? [],
  );
  const checkedItems = items.filter(({ id }) => checkedIds.includes(id));

  function markItemsUsed(): void {
    closeItems(membership, checkedItems, 'used');
    onClose();
  }

  return (
    <Sheet title="What did you use up?" onClose={onClose}>
      <Text color="muted">Tick what you finished. The rest stays in your inventory.</Text>
      <RowGroup>
        {items.map((item) => (
          <CheckRow
            key={item.id}
            role="checkbox"
            title={item.name}
            description={`${formatQuantity(item.quantity, item.unit)} · ${describeDaysLeft(getDaysLeft(item, today))}`}
            leading={<ItemIllustration item={item} />}
            isChecked={checkedItems.includes(item)}
            onPress={() => setCheckedIds((ids) => toggleValue(ids, item.id))}
          />
        ))}
      </RowGroup>
      {checkedItems.length > 0 ? (
        <Button label={`Mark ${checkedItems.length} as used`} onPress={markItemsUsed} />
      ) : (
        <Button label="Keep everything" variant="tonal" onPress={onClose} />
      )}
    </Sheet>
  );
}
