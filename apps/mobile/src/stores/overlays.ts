import { create } from 'zustand';
import type { IconName } from '@/components/icons/paths';

export interface Toast {
  text: string;
  /** A second, quieter line. */
  detail?: string;
  tone?: 'done' | 'celebration' | 'error';
  actions?: { label: string; onPress: () => void }[];
  durationMs?: number;
}

export interface Question {
  title: string;
  text: string;
  confirm: string;
  cancel?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The places that can show overlays, lowest first: the app itself, then each open sheet. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, hosts: [] }));

const TOAST_MS = 4000;

export function hideToast(toast: Toast): void {
  if (useOverlays.getState().toast === toast) useOverlays.setState({ toast: null });
}

export function hideCurrentToast(): void {
  useOverlays.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  useOverlays.setState({ toast });
  setTimeout(() => {
    hideToast(toast);
  }, toast.durationMs ?? TOAST_MS);
}

/** Asks in a dialog, and resolves with whether the user confirmed. */
export function ask(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
