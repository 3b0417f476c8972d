import { router } from 'expo-router';
import { create } from 'zustand';
import type { ItemDraft } from '../inventory/item-writes';

interface RowEdit {
  title: string;
  prefill: Partial<ItemDraft>;
  onSave: (draft: ItemDraft) => void;
}

/** Passes a row to the editor's route. As a route, it leaves the list's scroll position intact. */
export const useRowEditorStore = create<{ edit: RowEdit | null }>(() => ({ edit: null }));

export function openRowEditor(edit: RowEdit): void {
  useRowEditorStore.setState({ edit });
  router.navigate('/add/review-row');
}

export function resetRowEditor(): void {
  useRowEditorStore.setState({ edit: null });
}
