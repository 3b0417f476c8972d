import { router } from 'expo-router';
import { create } from 'zustand';
import type { ItemDraft } from '../inventory/item-writes';

interface RowEditorParams {
  title: string;
  prefill: Partial<ItemDraft>;
  onSave: (draft: ItemDraft) => void;
}

/** Passes a row to the editor's route. As a route, it leaves the list's scroll position intact. */
export const useRowEditorStore = create<{ params: RowEditorParams | null }>(() => ({
  params: null,
}));

export function openRowEditor(params: RowEditorParams): void {
  useRowEditorStore.setState({ params });
  router.navigate('/add/review-row');
}

export function resetRowEditor(): void {
  useRowEditorStore.setState({ params: null });
}
