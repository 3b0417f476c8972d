import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useFormRequest } from '../../components/use-form-request';
import type { EmailLinkRequest } from '../../services/api/types';
import { signInFormSchema, submitSignInForm, type SignInValues } from './sign-in-actions';

type SignInMode = 'signIn' | 'signUp';
type SignInAction = SignInValues['action'];

const EMPTY_FIELDS = { display_name: '', email: '', password: '' };
const FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password', email_taken: 'email' } as const;

export interface SignInForm extends Pick<UseFormReturn<SignInValues>, 'control' | 'setFocus'> {
  mode: SignInMode;
  changeMode: (mode: SignInMode) => void;
  submitAction: (action: SignInAction) => void;
  pendingAction: SignInAction | null;
  errorNotice: ReactNode;
}

export function useSignInForm(onLinkSent: (linkRequest: EmailLinkRequest) => void): SignInForm {
  const [mode, setMode] = useState<SignInMode>('signIn');
  const form = useForm<SignInValues>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: EMPTY_FIELDS,
  });
  const { control, setFocus } = form;
  // Validation focuses the first invalid field in order of registration, and this one mounts last.
  useController({ control, name: 'display_name' });
  const lastAction = useWatch({ control, name: 'action' });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(
    form,
    async (values) => {
      const linkRequest = await submitSignInForm(values);
      if (linkRequest) onLinkSent(linkRequest);
    },
    FIELDS_BY_ERROR_CODE,
  );

  function submitAction(action: SignInAction): void {
    if (isSubmitting) return;
    form.setValue('action', action);
    submitForm();
  }

  function changeMode(nextMode: SignInMode): void {
    if (isSubmitting) return;
    setMode(nextMode);
    // Keeps the typed text, and drops the other mode's errors and its validation on each keystroke.
    form.reset(undefined, { keepValues: true });
  }

  const pendingAction = isSubmitting ? lastAction : null;
  return { control, setFocus, mode, changeMode, submitAction, pendingAction, errorNotice };
}
