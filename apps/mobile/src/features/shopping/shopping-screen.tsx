import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { TabHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import type { ShoppingEntry } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { formatNumber } from '../../shared/number-format';
import { useToday } from '../../shared/use-today';
import { useMembership } from '../household/membership-context';
import { useItems, useRecentlyClosedItems } from '../inventory/item-queries';
import { AddEntryForm } from './add-entry-form';
import { formatShareText, groupEntriesToBuy } from './entry-groups';
import { EntryList } from './entry-list';
import { useShoppingEntries } from './shopping-queries';
import { buildStockIndex, listDepletedItems } from './stock';

function getSubtitle(entries: readonly ShoppingEntry[], householdName: string): string {
  if (entries.length === 0) return householdName;
  const toBuyCount = entries.filter((entry) => !entry.bought).length;
  return toBuyCount > 0 ? `${formatNumber(toBuyCount)} to buy` : 'All bought';
}

export function ShoppingScreen(): ReactNode {
  const { sharing } = useAdapters();
  const { categories, household } = useMembership();
  const today = useToday();
  const list = useShoppingEntries();
  const items = useItems().rows;
  const closedItems = useRecentlyClosedItems();
  const stock = useMemo(() => buildStockIndex(items), [items]);
  const groupsToBuy = groupEntriesToBuy(list.rows, categories);

  function shareList(): void {
    sharing
      .shareText(formatShareText(groupsToBuy))
      .catch(() => showToast("We couldn't share the list. Please try again."));
  }

  const header = (
    <>
      <TabHeader
        title="Shopping"
        subtitle={getSubtitle(list.rows, household.name)}
        action={
          groupsToBuy.length > 0 && (
            <IconButton icon={Share} label="Share list" onPress={shareList} />
          )
        }
      />
      <AddEntryForm depletedItems={listDepletedItems(closedItems, stock, list.rows, today)} />
    </>
  );
  return (
    <Screen layout="fill" header={header}>
      <EntryList list={list} groupsToBuy={groupsToBuy} stock={stock} />
    </Screen>
  );
}
