import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { navigateBack, StackHeader } from '../../../components/headers';
import { Screen } from '../../../components/screen';
import { TextButton } from '../../../components/text-button';
import type { ShoppingEntry } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { useMembership } from '../../household/membership-context';
import { ItemFormScreen } from '../../inventory/form/item-form-screen';
import { describeItems, type ItemDraft } from '../../inventory/item-writes';
import { useShoppingEntries } from '../shopping-queries';
import { BoughtReviewScreen } from './bought-review-screen';
import { moveToInventory, toItemValues, type Purchase } from './move-to-inventory';

type MoveState = { step: 'editingEntry' } | { step: 'reviewingRest'; firstDraft: ItemDraft };

interface BoughtEntryQueue {
  remainingEntries: ShoppingEntry[];
  totalCount: number;
  /** Takes entries out of the queue, and leaves the screen when no others remain. */
  finishEntries: (entries: ShoppingEntry[]) => void;
}

/**
 * Queues the entries that were ticked when the screen opened. An entry that another member unticks or
 * removes leaves the queue, so that two people who put one shop away create each item once.
 */
function useBoughtEntryQueue(): BoughtEntryQueue {
  const boughtEntries = useShoppingEntries().rows.filter((entry) => entry.bought);
  const [initialIds] = useState(() => new Set(boughtEntries.map(({ id }) => id)));
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  // Keeps the last step on screen while it animates away.
  const [retainedEntries, setRetainedEntries] = useState<ShoppingEntry[]>();
  const remainingEntries =
    retainedEntries ??
    boughtEntries.filter(({ id }) => initialIds.has(id) && !finishedIds.includes(id));

  function finishEntries(entries: ShoppingEntry[]): void {
    if (entries.length < remainingEntries.length) {
      setFinishedIds([...finishedIds, ...entries.map(({ id }) => id)]);
    } else {
      setRetainedEntries(remainingEntries);
      navigateBack();
    }
  }

  return { remainingEntries, totalCount: initialIds.size, finishEntries };
}

function NothingToMoveScreen(): ReactNode {
  return (
    <Screen header={<StackHeader exit="close" />}>
      <EmptyState
        mood="cheering"
        title="Nothing left to put away"
        message="Someone at home may have got there first."
      >
        <Button label="Back to Shopping" onPress={() => router.dismissTo('/shopping')} />
      </EmptyState>
    </Screen>
  );
}

export function MoveBoughtScreen(): ReactNode {
  const membership = useMembership();
  const { remainingEntries, totalCount, finishEntries } = useBoughtEntryQueue();
  const [state, setState] = useState<MoveState>({ step: 'editingEntry' });
  const position = totalCount - remainingEntries.length + 1;
  const [entry] = remainingEntries;
  if (!entry) return <NothingToMoveScreen />;

  function reviewRest(firstDraft: ItemDraft): void {
    setState({ step: 'reviewingRest', firstDraft });
  }

  function addRest(purchases: Purchase[]): void {
    moveToInventory(membership, purchases);
    showToast(`${describeItems(purchases.map(({ draft }) => draft))} put away`);
    finishEntries(remainingEntries);
  }

  if (state.step === 'reviewingRest') {
    return (
      <BoughtReviewScreen
        entries={remainingEntries}
        firstDraft={state.firstDraft}
        onAdd={addRest}
      />
    );
  }
  return (
    <ItemFormScreen
      key={entry.id}
      header={
        <StackHeader
          title={`Add item · ${position}\u00a0of\u00a0${totalCount}`}
          exit="close"
          action={<TextButton label="Skip" onPress={() => finishEntries([entry])} />}
        />
      }
      prefill={toItemValues(entry)}
      onSave={(draft) => {
        moveToInventory(membership, [{ draft, entry }]);
        showToast(`${draft.name} added to the ${draft.location}`);
        finishEntries([entry]);
      }}
      secondaryLabel="Add the rest at once"
      onSaveAndAddMore={remainingEntries.length > 1 ? reviewRest : undefined}
    />
  );
}
