import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import type { EmailLinkRequest } from '../../services/api/types';
import { spacing } from '../../shared/theme';
import { CheckEmailScreen } from './check-email-screen';
import { ForgotPasswordButton } from './forgot-password-button';
import { SignInFields } from './sign-in-fields';
import {
  signInFormSchema,
  submitSignInForm,
  type SignInMode,
  type SignInValues,
} from './sign-in-form';
import { SignInHero } from './sign-in-hero';
import { useFormRequest } from './use-form-request';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
] as const;
const EMPTY_FORM: SignInValues = { action: 'signUp', display_name: '', email: '', password: '' };
const FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password', email_taken: 'email' } as const;

export function SignInScreen(): ReactNode {
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [sentLinkRequest, setSentLinkRequest] = useState<EmailLinkRequest | null>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const form = useForm<SignInValues>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: EMPTY_FORM,
  });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(
    form,
    async (values) => setSentLinkRequest(await submitSignInForm(values)),
    FIELDS_BY_ERROR_CODE,
  );
  const lastAction = useWatch({ control: form.control, name: 'action' });
  const pendingAction = isSubmitting ? lastAction : null;
  const linkAction = mode === 'signUp' ? 'sendSignUpLink' : 'sendSignInLink';

  function submitAction(action: SignInValues['action']): void {
    if (isSubmitting) return;
    form.setValue('action', action);
    submitForm();
  }

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    // Keeps the typed text, and drops the other mode's errors and its validation on each keystroke.
    form.reset(undefined, { keepValues: true });
  }

  if (sentLinkRequest) {
    return (
      <CheckEmailScreen linkRequest={sentLinkRequest} onBack={() => setSentLinkRequest(null)} />
    );
  }

  const primaryAction = (
    <>
      {errorNotice}
      <Button
        label={mode === 'signUp' ? 'Create account' : 'Sign in'}
        isLoading={pendingAction === mode}
        onPress={() => submitAction(mode)}
      />
    </>
  );
  return (
    <Screen footer={isKeyboardVisible && primaryAction}>
      <SignInHero />
      <SegmentedControl
        label="Sign in or sign up"
        segments={MODES}
        value={mode}
        onChange={changeMode}
      />
      <SignInFields
        form={form}
        mode={mode}
        forgotPasswordButton={
          <ForgotPasswordButton
            isSending={pendingAction === 'sendResetLink'}
            onPress={() => submitAction('sendResetLink')}
          />
        }
        onSubmit={() => submitAction(mode)}
      />
      <View style={styles.actions}>
        {!isKeyboardVisible && primaryAction}
        <Button
          label="Email me a link instead"
          variant="tonal"
          icon={Mail}
          isLoading={pendingAction === linkAction}
          onPress={() => submitAction(linkAction)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.sm },
});
