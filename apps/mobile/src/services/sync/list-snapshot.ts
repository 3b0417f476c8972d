export interface SyncedRow {
  id: string;
  revision: number;
}

/** The local copy of one server list. Updates may arrive in any order, and more than once. */
export interface ListSnapshot<Row extends SyncedRow> {
  /** The household revision of the last full response, which includes every earlier change. */
  revision: number;
  etag: string | null;
  rowsById: Record<string, Row>;
  /** The revision at which each row was deleted since the last full response. */
  deletionRevisions: Record<string, number>;
}

export interface ListUpdate<Row extends SyncedRow> {
  rows?: Row[];
  deletions?: SyncedRow[];
}

/** The state before the first full response. */
export const EMPTY_SNAPSHOT = { revision: 0, etag: null, rowsById: {}, deletionRevisions: {} };

/** Applies the parts of an event or acknowledgement that are newer than what `snapshot` holds. */
export function applyListUpdate<Row extends SyncedRow>(
  snapshot: ListSnapshot<Row>,
  { rows = [], deletions = [] }: ListUpdate<Row>,
): ListSnapshot<Row> {
  const rowsById = new Map(Object.entries(snapshot.rowsById));
  const deletionRevisions = { ...snapshot.deletionRevisions };
  const isNewer = ({ id, revision }: SyncedRow): boolean =>
    revision >
    Math.max(snapshot.revision, rowsById.get(id)?.revision ?? 0, deletionRevisions[id] ?? 0);

  for (const row of rows) {
    if (isNewer(row)) rowsById.set(row.id, row);
  }
  for (const deletion of deletions.filter(isNewer)) {
    rowsById.delete(deletion.id);
    deletionRevisions[deletion.id] = deletion.revision;
  }
  return { ...snapshot, rowsById: Object.fromEntries(rowsById), deletionRevisions };
}

/** Returns the update that turned `earlier` into `later`. */
export function diffSnapshots<Row extends SyncedRow>(
  earlier: ListSnapshot<Row>,
  later: ListSnapshot<Row>,
): ListUpdate<Row> {
  return {
    rows: Object.values(later.rowsById).filter(
      ({ id, revision }) => revision !== earlier.rowsById[id]?.revision,
    ),
    deletions: Object.entries(later.deletionRevisions)
      .map(([id, revision]) => ({ id, revision }))
      .filter(({ id, revision }) => revision !== earlier.deletionRevisions[id]),
  };
}
