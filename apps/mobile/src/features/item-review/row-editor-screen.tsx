import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { navigateBack } from '../../components/navigate-back';
import { ItemFormScreen } from '../inventory/form/item-form-screen';
import { useRowEditorStore } from './row-editor-store';

export function RowEditorScreen(): ReactNode {
  const params = useRowEditorStore((state) => state.params);
  if (!params) return <Redirect href="/" />;

  return (
    <ItemFormScreen
      title={params.title}
      exit="back"
      prefill={params.prefill}
      saveLabel="Done"
      onSave={(draft) => {
        params.onSave(draft);
        navigateBack();
      }}
    />
  );
}
