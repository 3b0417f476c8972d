import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/headers';
import { IconButton } from '../../../components/icon-button';
import { RequestDialog } from '../../../components/request-dialog';
import { Screen } from '../../../components/screen';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import { useFormRequest } from '../../../components/use-form-request';
import type { Category } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { pickChangedFields } from '../../../shared/objects';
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
  if (category.id === otherCategory.id) return null;

  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RequestDialog
          title={`Delete ${category.name}?`}
          message={`Anything in it moves to ${otherCategory.name}, for everyone at home.`}
          confirmLabel="Delete category"
          isDestructive
          sendRequest={() => deleteCategory(category).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CategoryForm({ category }: { category: Category | undefined }): ReactNode {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: buildCategoryFormValues(category),
  });
  const { discardDialog, saveOnce } = useDiscardGuard(form.formState.isDirty);

  function closeForm(toastMessage: string): void {
    showToast(toastMessage);
    // The user may have gone back during the request.
    if (navigation.isFocused()) saveOnce(() => router.dismissTo('/reminders'));
  }

  async function saveCategory(draft: CategoryDraft): Promise<void> {
    if (category) await updateCategory(category, pickChangedFields(category, draft));
    else await createCategory(draft);
    closeForm(`${draft.name} saved`);
  }

  const { submitForm, isSubmitting, errorNotice } = useFormRequest(form, saveCategory, {
    category_name_taken: 'name',
  });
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
          {errorNotice}
          <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <CategoryFields control={form.control} category={category} />
      {discardDialog}
    </Screen>
  );
}

/** Edits the category with `categoryId`, or adds one when it is omitted. */
export function CategoryScreen({ categoryId }: { categoryId?: string }): ReactNode {
  const { categories, isOwner } = useMembership();
  // Read on mount, so that the screen still renders the category after deleting it.
  const [category] = useState(() => categories.find(({ id }) => id === categoryId));

  if (!isOwner || (categoryId !== undefined && !category)) return <Redirect href="/reminders" />;
  return <CategoryForm category={category} />;
}
