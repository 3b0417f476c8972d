import type {
  Item,
  ItemMerge,
  ItemSplit,
  ServerEvent,
  ShoppingEntry,
} from '../src/services/api/types';
import { roundQuantity } from '../src/shared/rounding';
import { buildErrorResponse, type FakeResponse } from './fake-transport';

/** The two synced lists of one household, with the server's revisions and events. */
export class FakeStore {
  private revision = 1;

  constructor(
    public items: Item[],
    public shoppingEntries: ShoppingEntry[],
    private readonly emitEvent: (event: ServerEvent) => void,
  ) {}

  buildResponse(data?: unknown): FakeResponse {
    return {
      data,
      headers: { 'household-revision': String(this.revision), etag: `W/"${this.revision}"` },
    };
  }

  /** Returns the names in alphabetical order. */
  listUsedItemNames(): string[] {
    const usedItems = this.items.filter(({ status }) => status === 'used');
    return usedItems.map(({ name }) => name).sort();
  }

  saveItem(values: Item): Item {
    const item = { ...values, revision: ++this.revision };
    this.items = [...this.items.filter(({ id }) => id !== item.id), item];
    this.emitEvent({ type: item.status === 'active' ? 'item.changed' : 'item.closed', item });
    return item;
  }

  updateItem(itemId: string, changes: Partial<Item>): FakeResponse {
    const item = this.items.find(({ id }) => id === itemId);
    if (!item) return buildErrorResponse(404, 'item_not_found');
    return this.buildResponse(this.saveItem({ ...item, ...changes }));
  }

  deleteItem(itemId: string): FakeResponse {
    this.items = this.items.filter(({ id }) => id !== itemId);
    this.emitEvent({ type: 'item.deleted', id: itemId, revision: ++this.revision });
    return this.buildResponse();
  }

  splitItem(itemId: string, split: ItemSplit): FakeResponse {
    const item = this.items.find(({ id }) => id === itemId);
    const { quantity, changes } = split;

    if (!item || quantity >= item.quantity) return this.updateItem(itemId, changes);
    return this.buildResponse([
      this.saveItem({ ...item, quantity: roundQuantity(item.quantity - quantity) }),
      this.saveItem({ ...item, ...changes, id: split.id, quantity }),
    ]);
  }

  mergeItem(itemId: string, merge: ItemMerge): FakeResponse {
    const item = this.items.find(({ id }) => id === itemId);
    const part = this.items.find(({ id }) => id === merge.part_id);
    if (!item || !part) return buildErrorResponse(404, 'item_not_found');
    this.deleteItem(part.id);
    return this.buildResponse([
      this.saveItem({ ...item, quantity: item.quantity + part.quantity }),
    ]);
  }

  saveShoppingEntry(values: ShoppingEntry): ShoppingEntry {
    const entry = { ...values, revision: ++this.revision };
    this.shoppingEntries = [...this.shoppingEntries.filter(({ id }) => id !== entry.id), entry];
    this.emitEvent({ type: 'shopping.changed', id: entry.id, revision: entry.revision, entry });
    return entry;
  }

  updateShoppingEntry(entryId: string, changes: Partial<ShoppingEntry>): FakeResponse {
    const entry = this.shoppingEntries.find(({ id }) => id === entryId);
    if (!entry) return buildErrorResponse(404, 'shopping_entry_not_found');
    return this.buildResponse(this.saveShoppingEntry({ ...entry, ...changes }));
  }

  deleteShoppingEntry(entryId: string): FakeResponse {
    this.shoppingEntries = this.shoppingEntries.filter(({ id }) => id !== entryId);
    this.emitEvent({
      type: 'shopping.changed',
      id: entryId,
      revision: ++this.revision,
      entry: null,
    });
    return this.buildResponse();
  }
}
