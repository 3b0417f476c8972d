import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../components/form-text-field';
import { IconButton } from '../../components/icon-button';
import { NEW_PASSWORD_HINT } from './credential-schemas';

interface PasswordFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  /** Tells a password manager whether to fill a password or to suggest one. */
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: PasswordFieldProps<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      placeholder={fieldProps.autoComplete === 'new-password' ? NEW_PASSWORD_HINT : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailingButton={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
