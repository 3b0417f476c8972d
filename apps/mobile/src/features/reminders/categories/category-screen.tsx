import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/button';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { StackHeader } from '../../../components/headers';
import { IconButton } from '../../../components/icon-button';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import { getErrorCode } from '../../../services/api/api-error';
import { getErrorMessage } from '../../../services/api/error-messages';
import type { Category } from '../../../services/api/types';
import { pickChangedFields } from '../../../services/sync/write';
import { showToast } from '../../../services/toast-store';
import { getCategoryBySeedKey } from '../../household/categories';
import { useMembership } from '../../household/membership-context';
import { CategoryFields } from './category-fields';
import {
  buildCategoryFormValues,
  categoryFormSchema,
  type CategoryDraft,
} from './category-form-schema';
import { createCategory, deleteCategory, updateCategory } from './category-queries';

interface DeleteCategoryButtonProps {
  category: Category;
  onDeleted: () => void;
}

function DeleteCategoryButton({ category, onDeleted }: DeleteCategoryButtonProps): ReactNode {
  const otherCategory = getCategoryBySeedKey(useMembership().categories, 'other');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: deleteCategory });
  if (category.id === otherCategory.id) return null;

  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${category.name}?`}
          message={`Anything in it moves to ${otherCategory.name}, for everyone at home.`}
          confirmLabel="Delete category"
          isDestructive
          isLoading={deletion.isPending}
          errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
          onConfirm={() => deletion.mutate(category, { onSuccess: onDeleted })}
          onCancel={() => {
            setIsConfirming(false);
            if (deletion.isError) deletion.reset();
          }}
        />
      )}
    </>
  );
}

function CategoryForm({ category }: { category: Category | undefined }): ReactNode {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: buildCategoryFormValues(category),
  });
  const { discardDialog, saveOnce } = useDiscardGuard(formState.isDirty);
  const { mutate: saveCategory, isPending } = useMutation({
    mutationFn: (draft: CategoryDraft) =>
      category
        ? updateCategory(category, pickChangedFields(category, draft))
        : createCategory(draft),
    onError: (error) => {
      const fieldName = getErrorCode(error) === 'category_name_taken' ? 'name' : 'root';
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });
  const requestError = formState.errors.root?.message;

  function closeForm(toastMessage: string): void {
    showToast(toastMessage);
    saveOnce(() => router.dismissTo('/reminders'));
  }

  const submitForm = handleSubmit((draft) =>
    saveCategory(draft, { onSuccess: () => closeForm(`${draft.name} saved`) }),
  );
  const deleteButton = category && (
    <DeleteCategoryButton
      category={category}
      onDeleted={() => closeForm(`${category.name} deleted`)}
    />
  );
  const title = category ? 'Edit category' : 'New category';

  return (
    <Screen
      header={<StackHeader title={title} exit="close" action={deleteButton} />}
      footer={
        <>
          {requestError !== undefined && <Notice tone="red" message={requestError} />}
          <Button label="Save" isLoading={isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <CategoryFields control={control} category={category} />
      {discardDialog}
    </Screen>
  );
}

/** Edits the category with `categoryId`, or adds one when it is omitted. */
export function CategoryScreen({ categoryId }: { categoryId?: string }): ReactNode {
  const { categories, isOwner } = useMembership();
  // Kept as it was on opening, so that the screen stays whole after deleting it.
  const [category] = useState(() => categories.find(({ id }) => id === categoryId));

  if (!isOwner || (categoryId !== undefined && !category)) return <Redirect href="/reminders" />;
  return <CategoryForm category={category} />;
}
