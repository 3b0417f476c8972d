import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAdapters } from '../../../adapters/adapters-context';
import type { Item } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { spacing } from '../../../shared/theme';
import { useMembership } from '../../household/membership-context';
import { addToShoppingList } from '../../shopping/add-to-shopping-list';
import { CLOSED_STATUS_LABELS, closeItems } from '../close-items';
import { ItemCard } from './item-card';
import { SwipeActions, type SwipeAction } from './swipe-actions';

function useSwipeActions(item: Item, onAction: () => void): SwipeAction[] {
  const membership = useMembership();
  const { haptics } = useAdapters();
  const actions: SwipeAction[] = [
    {
      label: CLOSED_STATUS_LABELS.used,
      icon: Check,
      tone: 'brand',
      onPress: () => closeItems(membership, [item], 'used'),
    },
    {
      label: CLOSED_STATUS_LABELS.discarded,
      icon: Trash,
      tone: 'red',
      onPress: () => closeItems(membership, [item], 'discarded'),
    },
    {
      label: 'Add to shopping list',
      icon: ShoppingBasket,
      tone: 'grey',
      onPress: () => addToShoppingList(membership, [item.name]),
    },
  ];
  return actions.map((action) => ({
    ...action,
    onPress: () => {
      haptics.playLightImpact();
      onAction();
      action.onPress();
    },
  }));
}

type SwipeableRef = RefObject<SwipeableMethods | null>;

let lastSwipedRef: SwipeableRef | undefined;

/** Keeps at most one row open. */
function closePreviousRow(swipedRef: SwipeableRef): void {
  if (lastSwipedRef !== swipedRef) lastSwipedRef?.current?.close();
  lastSwipedRef = swipedRef;
}

interface ItemRowProps {
  item: Item;
  today: IsoDate;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggleSelection: (itemId: string) => void;
}

/** An item's card with its gestures: tap to open, swipe for actions, long press to select. */
export const ItemRow = memo(function ItemRow({
  item,
  today,
  isSelected,
  onToggleSelection,
}: ItemRowProps): ReactNode {
  const { haptics } = useAdapters();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const actions = useSwipeActions(item, () => swipeableRef.current?.close());
  const isSelecting = isSelected !== undefined;

  // FlashList reuses this row for another item, which must not inherit an open swipe.
  useLayoutEffect(() => {
    if (swipedItemId === null || swipedItemId === item.id) return;
    // `reset` moves the card back at once, but only `close` makes it respond to taps again.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [swipedItemId, item.id]);

  function toggleSelection(): void {
    haptics.playLightImpact();
    onToggleSelection(item.id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        closePreviousRow(swipeableRef);
        setSwipedItemId(item.id);
      }}
      onSwipeableClose={() => setSwipedItemId(null)}
      renderRightActions={() => (
        <SwipeActions actions={actions} isRevealed={swipedItemId === item.id} />
      )}
      containerStyle={styles.container}
    >
      <ItemCard
        item={item}
        today={today}
        isSelected={isSelected}
        accessibilityActions={[...actions, { label: 'Select', onPress: toggleSelection }]}
        onPress={isSelecting ? toggleSelection : () => router.navigate(`/items/${item.id}`)}
        onLongPress={toggleSelection}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // The card slides over the screen's margin instead of being cut at it.
  container: { marginBottom: spacing.sm, overflow: 'visible' },
});
