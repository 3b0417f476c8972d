import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/headers';
import { Screen } from '../../../components/screen';
import { showToast } from '../../../services/toast-store';
import { useMembership } from '../../household/membership-context';
import { ItemFormScreen } from '../../inventory/form/item-form-screen';
import { describeItems, type ItemDraft } from '../../inventory/item-writes';
import { describeAddedItem } from '../../inventory/save-new-item';
import { BoughtReviewScreen } from './bought-review-screen';
import { moveToInventory, toItemValues, type Purchase } from './move-to-inventory';
import { useBoughtEntryQueue } from './use-bought-entry-queue';

type MoveState = { step: 'editingEntry' } | { step: 'reviewingRemaining'; firstDraft: ItemDraft };

function EmptyQueueScreen(): ReactNode {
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
  if (!entry) return <EmptyQueueScreen />;

  function reviewRemainingEntries(firstDraft: ItemDraft): void {
    setState({ step: 'reviewingRemaining', firstDraft });
  }

  function addRemainingEntries(purchases: Purchase[]): void {
    moveToInventory(membership, purchases);
    showToast(`${describeItems(purchases.map(({ draft }) => draft))} put away`);
    finishEntries(remainingEntries);
  }

  if (state.step === 'reviewingRemaining') {
    return (
      <BoughtReviewScreen
        entries={remainingEntries}
        firstDraft={state.firstDraft}
        onAdd={addRemainingEntries}
      />
    );
  }
  return (
    <ItemFormScreen
      key={entry.id}
      title={`Add item · ${position}\u00a0of\u00a0${totalCount}`}
      prefill={toItemValues(entry)}
      onSave={(draft) => {
        moveToInventory(membership, [{ draft, entry }]);
        showToast(describeAddedItem(draft));
        finishEntries([entry]);
      }}
      secondaryAction={
        remainingEntries.length > 1
          ? { label: 'Add the rest at once', onSave: reviewRemainingEntries }
          : undefined
      }
      onSkip={() => finishEntries([entry])}
    />
  );
}
