import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@sqo/domain/refusals';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { InputProps } from './Input';
import { useAction } from './useAction';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no single field. */
  error: string | undefined;
}

/** A form checked by a `domain` schema. A refusal that names a field is shown beside that field. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Parsed, form: UseFormReturn<Values, unknown, Parsed>) => unknown,
): UseFormReturn<Values, unknown, Parsed> & Submission {
  const form = useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { run, busy, error } = useAction(async () => {
    try {
      await form.handleSubmit((values) => save(values, form))();
    } catch (failure) {
      if (!(failure instanceof Refusal)) throw failure;
      const { field, message } = failure.body;
      if (field === undefined || !(field in form.getValues())) throw failure;
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    }
  });
  return { ...form, submit: run, busy, error };
}

/** Props for a field whose Enter key moves on to another, with the keyboard staying open. */
export function leadsTo<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  next: FieldPath<Values>,
): Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
}
