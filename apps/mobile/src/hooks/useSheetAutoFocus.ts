import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { durations } from '@/theme';

/**
 * Returns the ref of an input to focus once its sheet has opened. On Android, `autoFocus` runs before the
 * modal's window is focusable, so it shows no keyboard.
 */
export function useSheetAutoFocus() {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), durations.sheet);
    return () => clearTimeout(timer);
  }, []);

  return inputRef;
}
