import type { ReactNode } from 'react';
import { FormTextField } from '../../components/form-text-field';
import { PasswordField } from './password-field';
import type { SignInForm, SignInMode } from './sign-in-form';

interface SignInFieldsProps {
  form: SignInForm;
  mode: SignInMode;
  forgotPasswordButton: ReactNode;
  onSubmit: () => void;
}

export function SignInFields({
  form: { control, setFocus },
  mode,
  forgotPasswordButton,
  onSubmit,
}: SignInFieldsProps): ReactNode {
  const isSignUp = mode === 'signUp';
  return (
    <>
      {isSignUp && (
        <FormTextField
          control={control}
          name="display_name"
          label="Your name"
          placeholder="What they call you at home"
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
        labelAction={!isSignUp && forgotPasswordButton}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
