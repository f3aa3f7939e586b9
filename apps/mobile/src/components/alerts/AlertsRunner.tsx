import { useUnreadCountPolling } from '@/hooks/useInbox';
import { useFirstWishPrompt } from './useFirstWishPrompt';
import { useNotificationPress } from './useNotificationPress';
import { usePushDelivery } from './usePushDelivery';

/** Runs the notification hooks for as long as a user is signed in. */
export function AlertsRunner() {
  usePushDelivery();
  useNotificationPress();
  useUnreadCountPolling();
  useFirstWishPrompt();
  return null;
}
