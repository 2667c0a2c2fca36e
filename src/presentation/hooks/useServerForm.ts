import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, getFieldErrorCode } from '@menkou/contract';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import type { RequestOptions } from '../../data/httpClient';
import { toApiError } from '../../domain/errors';
import { useRetryKey } from './useRetryKey';

interface ServerFormOptions<Values extends FieldValues, Result> {
  /** The contract's schema, so the form and the server apply the same rules. */
  schema: z.ZodType<unknown, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  submit(values: NoInfer<Values>, options: RequestOptions): Promise<Result>;
  onSuccess?(result: Result, values: NoInfer<Values>): void;
}

export interface Submission {
  submitForm(): Promise<void>;
  submitError: ApiError | null;
  isSubmitting: boolean;
  isDirty: boolean;
  isSaved: boolean;
}

export function useServerForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  submit,
  onSuccess,
}: ServerFormOptions<Values, Result>) {
  const form = useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, { error: getFieldErrorCode }, { raw: true }),
  });
  const sendWithRetryKey = useRetryKey();
  const [submitError, setSubmitError] = useState<ApiError | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isSendingRef = useRef(false);

  async function sendValues(values: Values): Promise<void> {
    setSubmitError(null);
    try {
      const result = await sendWithRetryKey(options => submit(values, options));
      setIsSaved(true);
      onSuccess?.(result, values);
    } catch (thrown) {
      const error = toApiError(thrown);
      for (const [name, message] of Object.entries(error.details.fields ?? {})) {
        form.setError(name as Path<Values>, { message });
      }
      setSubmitError(error);
    }
  }

  async function submitForm(): Promise<void> {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await form.handleSubmit(sendValues, () => setSubmitError(new ApiError('invalidInput')))();
      isSendingRef.current = false;
    }
  }

  const { isSubmitting, isDirty } = form.formState;
  const submission: Submission = { submitForm, submitError, isSubmitting, isDirty, isSaved };
  return { ...form, ...submission };
}
