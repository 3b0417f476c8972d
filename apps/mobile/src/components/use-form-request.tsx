import { useRef, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../services/api/api-error';
import { getErrorMessage } from '../services/api/error-messages';
import { Notice } from './notice';

interface FormRequest {
  /** Validates the form and sends its request. Does nothing while one is in flight. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. Render it next to the submit button. */
  errorNotice: ReactNode;
}

/** Connects `form` to a request. An error listed in `fieldsByErrorCode` shows under its field. */
export function useFormRequest<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<string, FieldPath<Values>>> = {},
): FormRequest {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // `isSubmitting` lags by one render, in which a second tap or the return key could be handled.
  const isInFlightRef = useRef(false);

  async function sendValidValues(values: Output): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const fieldName = fieldsByErrorCode[error.code] ?? 'root';
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function submitForm(): void {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    const validateAndSend = form.handleSubmit(sendValidValues);
    void validateAndSend().finally(() => {
      isInFlightRef.current = false;
    });
  }

  const message = errors.root?.message;
  const errorNotice = message !== undefined && <Notice tone="red" message={message} />;
  return { submitForm, isSubmitting, errorNotice };
}
