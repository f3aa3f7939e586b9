import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { waitForPreciseFix } from '@/lib/gps-policy';
import { showStorageError } from '@/lib/outbox-messages';
import type { Fix } from '@/services/location';

export interface QuickSave {
  /** The species whose save is waiting for a GPS fix. */
  pendingSpeciesId: string | null;
  onPress: (speciesId: string) => unknown;
}

interface QuickSaveHandlers {
  /** Stores the sighting and closes the form. Rejects if it could not be stored. */
  onSave: (speciesId: string, fix: Fix) => Promise<void>;
  /** Called when no precise fix has arrived in time. */
  onTimeout: (speciesId: string) => void;
}

/** With a fix at hand the save is immediate, and a spinner would only flash. */
const SPINNER_DELAY_MS = 50;

export function useQuickSave({ onSave, onTimeout }: QuickSaveHandlers): QuickSave {
  const navigation = useNavigation();
  const [pendingSpeciesId, setPendingSpeciesId] = useState<string | null>(null);
  // Stays true after a save, so that a second tap during the closing transition saves nothing.
  const isSavingRef = useRef(false);

  function resetQuickSave(): void {
    isSavingRef.current = false;
    setPendingSpeciesId(null);
  }

  const saveSpecies = useLatestCallback(async (speciesId: string) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const spinnerTimer = setTimeout(() => setPendingSpeciesId(speciesId), SPINNER_DELAY_MS);
    const fix = await waitForPreciseFix();
    clearTimeout(spinnerTimer);
    // Closing the form during the wait cancels the save.
    if (!navigation.isFocused()) {
      resetQuickSave();
    } else if (!fix) {
      resetQuickSave();
      onTimeout(speciesId);
    } else {
      await onSave(speciesId, fix).catch(() => {
        resetQuickSave();
        showStorageError();
      });
    }
  });

  return { pendingSpeciesId, onPress: saveSpecies };
}
