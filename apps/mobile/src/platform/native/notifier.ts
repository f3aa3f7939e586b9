import { idSchema } from '@kievit/domain';
import { isAlertKind } from '@kievit/domain/alerts';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { z } from 'zod';
import { i18n } from '@/locales';
import type { Notifier } from '../notifier';
import { setBackgroundPolling } from './background-polling';

/** Accepts only a path inside the app, since the router would open any other URL in the browser. */
const pushDataSchema = z.object({ notificationId: idSchema, url: z.string().regex(/^\/\w/) });

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Creates the Android channels, or renames them to the current language. A no-op on iOS. */
async function updateChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('birds', {
    name: i18n.t('channels.birds', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('friends', {
    name: i18n.t('channels.friends', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  async getPermission() {
    // `status` is not used: Android 13 reports "denied" before the user has ever been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await updateChannels();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async showNotification({ title, body, data }) {
    await updateChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: data.notificationId,
      content: { title, body, data, sound: true },
      // A trigger with only a channelId is delivered immediately on both platforms.
      trigger: { channelId: isAlertKind(data.kind) ? 'birds' : 'friends' },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  addPressListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Otherwise the next listener, after signing in again, would get the same press.
      Notifications.clearLastNotificationResponse();
      const result = pushDataSchema.safeParse(response.notification.request.content.data);
      if (result.success) listener(result.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
    };
  },

  setBackgroundPolling,
};
