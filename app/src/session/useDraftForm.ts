import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { toast } from '../ui/Toast';
import { useSchemaForm, type Submission } from '../ui/useSchemaForm';
import { useAccount } from './contexts';

export interface DraftForm<Values extends FieldValues, Parsed>
  extends UseFormReturn<Values, unknown, Parsed>, Submission {
  /** For the screen's `LeaveGuard`, since leaving gives the draft up. */
  unsaved: boolean;
}

/**
 * A `useSchemaForm` that opens as it was left if the app or the session ended in the middle of it.
 * With no `id` it keeps nothing.
 */
export function useDraftForm<Values extends FieldValues, Parsed>(
  id: string | null,
  ...[schema, defaultValues, save]: Parameters<typeof useSchemaForm<Values, Parsed>>
): DraftForm<Values, Parsed> {
  const { drafts } = useAccount();
  const [untouched] = useState<unknown>(defaultValues);
  const [restored] = useState(() => (id ? drafts.store.getState()[id] : undefined));
  const form = useSchemaForm(schema, { ...defaultValues, ...restored }, save);
  const { subscribe } = form;

  useEffect(() => {
    if (!id) return;
    if (restored) toast('Draft restored');
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        drafts.set(id, shallow(untouched, values) ? undefined : { ...values }),
    });
    return () => {
      unsubscribe();
      drafts.set(id, undefined);
    };
  }, [drafts, id, restored, subscribe, untouched]);

  return { ...form, unsaved: (form.formState.isDirty || Boolean(restored)) && !form.busy };
}
