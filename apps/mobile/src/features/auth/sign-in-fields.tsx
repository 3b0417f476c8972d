import type { ReactNode } from 'react';
import { FormTextField } from '../../components/form-text-field';
import { ForgotPasswordButton } from './forgot-password-button';
import { PasswordField } from './password-field';
import type { SignInForm } from './use-sign-in-form';

export function SignInFields({ form }: { form: SignInForm }): ReactNode {
  const { control, setFocus, mode, submitAction, pendingAction } = form;
  const isSignUp = mode === 'signUp';
  return (
    <>
      {isSignUp && (
        <FormTextField
          control={control}
          name="display_name"
          label="Your name"
          placeholder="First name is fine"
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        // iOS saves a password only together with a field of this type.
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        labelAction={
          !isSignUp && (
            <ForgotPasswordButton
              isSending={pendingAction === 'sendResetLink'}
              onPress={() => submitAction('sendResetLink')}
            />
          )
        }
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitAction(mode)}
      />
    </>
  );
}
