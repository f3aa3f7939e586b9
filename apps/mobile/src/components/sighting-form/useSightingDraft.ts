import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { listChangedFields, sightingDraftSchema, type SightingDraft } from '@/lib/sighting-draft';
import { recoveredValuesPayload } from './useDraftRecovery';

const resolver = zodResolver(sightingDraftSchema);

/** The form state that the new and the edit screen share. `buildInitialDraft` runs once. */
export function useSightingDraft(buildInitialDraft: () => SightingDraft) {
  const [initialDraft] = useState(buildInitialDraft);
  const { draftKey } = useLocalSearchParams<{ draftKey?: string }>();
  // Recovered values are not part of `initialDraft`, so they count as unsaved changes.
  const defaultValues = { ...initialDraft, ...recoveredValuesPayload.getValue(draftKey) };
  const form = useForm({ resolver, defaultValues, shouldFocusError: false });
  const draft = useWatch({ control: form.control }) as SightingDraft;
  const { errors } = useFormState({ control: form.control });

  const updateDraft = useLatestCallback((values: Partial<SightingDraft>) => {
    for (const [name, value] of Object.entries(values)) {
      // An emptied count is a step in typing, so it raises no error until Save.
      const shouldValidate = value !== '' || name in errors;
      form.setValue(name as keyof SightingDraft, value, { shouldValidate });
    }
  });

  return {
    form,
    initialDraft,
    draft,
    updateDraft,
    errors,
    changedFields: listChangedFields(initialDraft, draft),
  };
}

export type DraftState = ReturnType<typeof useSightingDraft>;
