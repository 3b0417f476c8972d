import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StackHeader } from '../../../components/headers';
import { IconButton } from '../../../components/icon-button';
import { navigateBack } from '../../../components/navigate-back';
import { Screen } from '../../../components/screen';
import type { Item } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { useToday } from '../../../shared/use-today';
import { getCategoryById } from '../../household/categories';
import { useMembership } from '../../household/membership-context';
import { CloseButtons } from '../close-buttons';
import { CLOSED_STATUS_LABELS, type ClosedStatus } from '../close-items';
import { updateItemPortion } from '../item-writes';
import { MissingItemScreen } from '../missing-item-screen';
import type { StorageAction } from '../storage-actions';
import { getDaysLeft, getUrgency, isExpiringSoon } from '../urgency';
import { useActiveItem } from '../use-active-item';
import { ConsumeSheet } from './consume-sheet';
import { FreezerTip } from './freezer-tip';
import { ItemFacts } from './item-facts';
import { ItemShortcuts } from './item-shortcuts';
import { ItemSummary } from './item-summary';
import { ItemTimeline } from './item-timeline';
import { describePortion } from './portions';
import { StorageActionSheet } from './storage-action-sheet';

export function ItemDetailScreen({ itemId }: { itemId: string }): ReactNode {
  const membership = useMembership();
  const today = useToday();
  const { item: activeItem, retainItem } = useActiveItem(itemId);
  const [sheet, setSheet] = useState<{ kind: StorageAction | 'consume'; item: Item } | null>(null);
  // An open sheet outlives its item, because iOS cannot dismiss it while it shows the date picker.
  const item = activeItem ?? sheet?.item;
  if (!item) return <MissingItemScreen />;

  const category = getCategoryById(membership.categories, item.category_id);
  const daysLeft = getDaysLeft(item, today);
  const urgency = getUrgency(daysLeft, category.reminder_days);
  const closeSheet = (): void => setSheet(null);

  const consumePortion = (quantity: number, status: ClosedStatus): void => {
    const undo = updateItemPortion(membership, item, quantity, { status });
    showToast(
      `${describePortion(item, quantity)} ${CLOSED_STATUS_LABELS[status].toLowerCase()}`,
      undo,
    );
    if (quantity < item.quantity) return;
    retainItem();
    navigateBack();
  };

  return (
    <Screen
      header={
        <StackHeader
          action={
            <IconButton
              icon={Pencil}
              label="Edit"
              onPress={() => router.navigate(`/items/${itemId}/edit`)}
            />
          }
        />
      }
      footer={<CloseButtons onPress={(status) => consumePortion(item.quantity, status)} />}
    >
      <ItemSummary item={item} category={category} daysLeft={daysLeft} urgency={urgency} />
      <ItemTimeline item={item} urgency={urgency} today={today} />
      <ItemFacts item={item} onConsumePortion={() => setSheet({ kind: 'consume', item })} />
      <ItemShortcuts
        item={item}
        today={today}
        onStorageAction={(kind) => setSheet({ kind, item })}
      />
      {isExpiringSoon(item, membership.categories, today) && (
        <FreezerTip item={item} today={today} />
      )}
      {sheet?.kind === 'consume' && (
        <ConsumeSheet item={item} onConsume={consumePortion} onClose={closeSheet} />
      )}
      {sheet && sheet.kind !== 'consume' && (
        <StorageActionSheet item={item} action={sheet.kind} onClose={closeSheet} />
      )}
    </Screen>
  );
}
