import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { StackHeader } from '../../components/headers';
import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useFormRequest } from '../../components/use-form-request';
import { getErrorMessage } from '../../services/api/error-messages';
import type { Profile } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { requestEmailLink } from '../auth/auth-queries';
import { CheckEmailScreen } from '../auth/check-email-screen';
import { currentPasswordSchema, newPasswordSchema } from '../auth/credential-schemas';
import { ForgotPasswordButton } from '../auth/forgot-password-button';
import { PasswordField } from '../auth/password-field';
import { savePassword } from './account-queries';

const firstPasswordSchema = z.object({
  current_password: z.string(),
  new_password: newPasswordSchema,
});
const passwordChangeSchema = firstPasswordSchema.extend({
  current_password: currentPasswordSchema,
});

export function ChangePasswordScreen({ profile }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(profile.has_password ? passwordChangeSchema : firstPasswordSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(
    form,
    async (update) => {
      await savePassword(profile.id, update);
      showToast('Password saved');
      // The user may have gone back during the request.
      if (navigation.isFocused()) navigateBack();
    },
    { current_password_incorrect: 'current_password' },
  );
  const resetLink = useMutation({
    mutationFn: requestEmailLink,
    onError: (error) => showToast(getErrorMessage(error)),
  });

  if (resetLink.isSuccess) {
    return <CheckEmailScreen linkRequest={resetLink.variables} onBack={resetLink.reset} />;
  }

  const title = profile.has_password ? 'Change password' : 'Set a password';
  const footer = (
    <>
      {errorNotice}
      <Button label="Save password" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      {profile.has_password && (
        <PasswordField
          control={form.control}
          name="current_password"
          label="Current password"
          labelAction={
            <ForgotPasswordButton
              isSending={resetLink.isPending}
              onPress={() => resetLink.mutate({ email: profile.email, reset_password: true })}
            />
          }
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Text variant="caption" color="muted">
        Saving it signs you out on your other devices.
      </Text>
    </Screen>
  );
}
