import { applyListUpdate, diffSnapshots, EMPTY_SNAPSHOT } from './list-snapshot';

const milk = { id: 'milk', revision: 7 };
const snapshot = { ...EMPTY_SNAPSHOT, revision: 5, rowsById: { milk } };

test.each([
  [6, 7],
  [8, 8],
])('a row at revision 7 that receives revision %i ends at %i', (revision, expectedRevision) => {
  const { rowsById } = applyListUpdate(snapshot, { rows: [{ id: 'milk', revision }] });

  expect(rowsById.milk?.revision).toBe(expectedRevision);
});

test('a replayed acknowledgement does not restore a row that the fetched list omits', () => {
  const { rowsById } = applyListUpdate(snapshot, { rows: [{ id: 'eggs', revision: 4 }] });

  expect(rowsById).toEqual({ milk });
});

test('a late acknowledgement does not restore a deleted row', () => {
  const afterDeletion = applyListUpdate(snapshot, { deletions: [{ id: 'milk', revision: 9 }] });

  const { rowsById } = applyListUpdate(afterDeletion, { rows: [{ id: 'milk', revision: 8 }] });

  expect(rowsById).toEqual({});
});

test('diffSnapshots recovers the applied update', () => {
  const update = { rows: [{ id: 'eggs', revision: 8 }], deletions: [{ id: 'rice', revision: 9 }] };

  expect(diffSnapshots(snapshot, applyListUpdate(snapshot, update))).toEqual(update);
});
