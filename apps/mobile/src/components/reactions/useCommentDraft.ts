import type { NewComment } from '@kievit/domain/feed';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useMe } from '@/hooks/useMe';
import { accountKey, readStored, storeEssential } from '@/services/storage';

export type UnsentComment = Required<NewComment>;

/** Stored on the device; later releases must be able to read this shape. */
interface CommentDraft {
  /** The content of the input. */
  text: string;
  /** Submitted comments that the server has not confirmed. */
  unsent: UnsentComment[];
}

const EMPTY_DRAFT: CommentDraft = { text: '', unsent: [] };

/** Keyed by storage key. A controlled input needs synchronous state, so AsyncStorage only mirrors this store. */
const useDraftStore = create<Partial<Record<string, CommentDraft>>>(() => ({}));

async function loadDraft(storageKey: string): Promise<void> {
  const storedDraft = await readStored<CommentDraft>(storageKey);
  if (storedDraft) useDraftStore.setState((drafts) => ({ [storageKey]: drafts[storageKey] ?? storedDraft }));
}

function updateDraft(storageKey: string, update: (draft: CommentDraft) => CommentDraft): void {
  const draft = update(useDraftStore.getState()[storageKey] ?? EMPTY_DRAFT);
  useDraftStore.setState({ [storageKey]: draft });
  const isEmpty = draft.text === '' && draft.unsent.length === 0;
  // When storage is full, the draft is still in memory and can be sent.
  (isEmpty ? AsyncStorage.removeItem(storageKey) : storeEssential(storageKey, draft)).catch(() => undefined);
}

/** The user's unposted text for one sighting. It survives closing the sheet and restarting the app. */
export function useCommentDraft(sightingId: string) {
  const storageKey = accountKey(useMe().id, `comment-draft/${sightingId}`);
  const draft = useDraftStore((drafts) => drafts[storageKey] ?? EMPTY_DRAFT);
  useEffect(() => {
    void loadDraft(storageKey);
  }, [storageKey]);

  return {
    ...draft,
    setText: (text: string) => updateDraft(storageKey, ({ unsent }) => ({ text, unsent })),
    submitText: (comment: UnsentComment) =>
      updateDraft(storageKey, ({ unsent }) => ({ text: '', unsent: [...unsent, comment] })),
    removeUnsent: (commentId: string) =>
      updateDraft(storageKey, ({ text, unsent }) => ({
        text,
        unsent: unsent.filter(({ id }) => id !== commentId),
      })),
  };
}
