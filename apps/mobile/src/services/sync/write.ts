import type { Item, ShoppingEntry } from '../api/types';

/** The lists that sync, by the path of their route. */
export interface RowsByListName {
  items: Item;
  'shopping-entries': ShoppingEntry;
}

export type ListName = keyof RowsByListName;

/**
 * One request, with the effect that screens show until the server acknowledges it. The effect holds
 * absolute values, so it is still right when the write's event arrives before its acknowledgement.
 */
export interface Write<Name extends ListName = ListName> {
  listName: Name;
  /** What the user calls the changed rows, such as "Milk" or "7 items". */
  subject: string;
  request: { method: 'POST' | 'PATCH' | 'DELETE'; url: string; data?: object };
  /** Rows to show unless the list already has their id. */
  inserts?: RowsByListName[Name][];
  patches?: { id: string; fields: Partial<RowsByListName[Name]> }[];
  deletedIds?: string[];
  /** Drops this write when the closest earlier write without this flag is refused. */
  dependsOnPrevious?: true;
}

/** Returns the server's rows as they will be once `writes` are acknowledged. */
export function applyPendingWrites<Name extends ListName>(
  serverRowsById: Record<string, RowsByListName[Name]>,
  writes: readonly Write<Name>[],
): RowsByListName[Name][] {
  const rowsById = new Map(Object.entries(serverRowsById));
  for (const { inserts = [], patches = [], deletedIds = [] } of writes) {
    for (const row of inserts) {
      if (!rowsById.has(row.id)) rowsById.set(row.id, row);
    }
    for (const { id, fields } of patches) {
      const row = rowsById.get(id);
      if (row) rowsById.set(id, { ...row, ...fields });
    }
    for (const id of deletedIds) rowsById.delete(id);
  }
  return [...rowsById.values()];
}

/** Returns an `updated_at` that is later than `previousTimestamp`, even on a slow clock. */
export function getNextTimestamp(previousTimestamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}
