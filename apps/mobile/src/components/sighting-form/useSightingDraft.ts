import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { listChangedFields, sightingDraftSchema, type SightingDraft } from '@/lib/sighting-draft';

const resolver = zodResolver(sightingDraftSchema);

/** The form state that the new and the edit screen share. `buildInitialDraft` runs once. */
export function useSightingDraft(buildInitialDraft: () => SightingDraft) {
  const [initialDraft] = useState(buildInitialDraft);
  const form = useForm({ resolver, defaultValues: initialDraft, shouldFocusError: false });
  const draft = useWatch({ control: form.control }) as SightingDraft;

  function updateDraft(values: Partial<SightingDraft>): void {
    for (const [name, value] of Object.entries(values)) {
      // An emptied count is a step in typing, so it raises no error until Save.
      const shouldValidate = value !== '' || name in form.formState.errors;
      form.setValue(name as keyof SightingDraft, value, { shouldValidate });
    }
  }

  return {
    form,
    initialDraft,
    draft,
    updateDraft,
    errors: form.formState.errors,
    changedFields: listChangedFields(initialDraft, draft),
  };
}

export type DraftState = ReturnType<typeof useSightingDraft>;
