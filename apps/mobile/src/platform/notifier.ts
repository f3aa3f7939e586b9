import type { ReceivedPush } from './push-gateway';

/** `requestable` means that the system will still show its prompt. `denied` can only be changed in Settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** The operating system's notification centre. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  showNotification(push: ReceivedPush): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that removes the listener. */
  addPressListener(listener: (data: ReceivedPush['data']) => void): () => void;
  /** Registers or unregisters the task that polls the inbox while the app is closed. */
  setBackgroundPolling(isEnabled: boolean): Promise<void>;
}
