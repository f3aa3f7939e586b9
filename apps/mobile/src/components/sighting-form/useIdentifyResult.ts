import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { openIdentify } from '@/lib/open-identify';
import { addPrefillListener, type FormPrefill } from '@/lib/open-sighting-form';
import type { PickedPhoto } from '@/services/pick-photo';

/** Returns a function that opens Identify above the form. The form stays mounted, so its values survive. */
export function useIdentifyResult(onResult: (prefill: FormPrefill) => void) {
  const removeListenerRef = useRef<() => void>(null);
  const removeListener = useCallback(() => removeListenerRef.current?.(), []);
  // Identify has closed, with or without a result, once the form regains focus or unmounts.
  useFocusEffect(removeListener);
  useEffect(() => removeListener, [removeListener]);

  return (photo: PickedPhoto | null) => {
    removeListener();
    removeListenerRef.current = addPrefillListener(onResult);
    openIdentify(photo ?? undefined);
  };
}
