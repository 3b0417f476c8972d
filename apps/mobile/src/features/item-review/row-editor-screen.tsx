import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '../../components/navigate-back';
import { ItemFormScreen } from '../inventory/form/item-form-screen';
import { useRowEditorStore } from './row-editor-store';

export function RowEditorScreen(): ReactNode {
  const edit = useRowEditorStore((state) => state.edit);
  if (!edit) return <Redirect href="/" />;

  return (
    <ItemFormScreen
      title={edit.title}
      exit="back"
      prefill={edit.prefill}
      saveLabel="Done"
      onSave={(draft) => {
        edit.onSave(draft);
        navigateBack();
      }}
    />
  );
}
