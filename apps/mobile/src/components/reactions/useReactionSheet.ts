import { useCallback, useState } from 'react';
import type { ReactionSheetProps } from './ReactionSheet';

type SheetTarget = Pick<ReactionSheetProps, 'sighting' | 'content'>;
export type OpenReactionSheet = (target: SheetTarget) => void;

/** State for one `ReactionSheet` per screen. List rows are recycled, so they cannot own a sheet. */
export function useReactionSheet(initialTarget?: SheetTarget) {
  // The target is kept after closing, for the exit animation.
  const [target, setTarget] = useState(initialTarget);
  const [isOpen, setIsOpen] = useState(initialTarget !== undefined);

  const openSheet = useCallback<OpenReactionSheet>((nextTarget) => {
    setTarget(nextTarget);
    setIsOpen(true);
  }, []);

  return { openSheet, sheetProps: target && { ...target, isOpen, onClose: () => setIsOpen(false) } };
}
