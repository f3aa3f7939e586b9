import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/**
 * Closes a native modal when a notification or a link opens another screen. Otherwise the modal covers that
 * screen on iOS, and on Android it is dismissed natively while its state stays open.
 */
export function useCloseOnBlur(onClose: () => void, isOpen = true): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);
}
