import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { FormTextField } from '../../components/form-text-field';
import { Sheet } from '../../components/sheet';
import { useFormRequest } from '../../components/use-form-request';
import { displayNameSchema } from '../auth/credential-schemas';
import { useUpdateProfile } from '../auth/profile-queries';

const formSchema = z.object({ display_name: displayNameSchema });

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactNode {
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name: displayName },
  });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(form, async (changes) => {
    await updateProfile(changes);
    onClose();
  });

  return (
    <Sheet title="Change name" hasUnsavedInput={form.formState.isDirty} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="display_name"
        label="Your name"
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {errorNotice}
      <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
