import type { Notifier } from '@/platform/notifier';
import type { ReceivedPush } from '@/platform/push-gateway';
import { showToast } from '@/stores/overlays';
import { colors, fonts, radius, shadows } from '@/theme';

const BANNER_ID = 'notification-banner';
const BANNER_DURATION_MS = 8000;
const PERMISSIONS = { granted: 'granted', prompt: 'requestable', denied: 'denied' } as const;

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 8px; left: 8px; width: calc(100% - 16px); display: grid; gap: 2px;
  padding: 14px 18px; border: 0; border-radius: ${radius.card}px; box-shadow: ${shadows.floating}; cursor: pointer;
  background: ${colors.card}; color: ${colors.ink}; font: 14px ${fonts.regular}; text-align: left`;

const pressListeners = new Set<(data: ReceivedPush['data']) => void>();

function removeBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

function showBanner({ title, body, data }: ReceivedPush): void {
  const heading = document.createElement('span');
  heading.textContent = title;
  heading.style.font = `15px ${fonts.semibold}`;

  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    for (const listener of pressListeners) listener(data);
  });

  removeBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Uses the browser's real permission, but draws the notification in the page, where a phone would show it. */
export const notifier: Notifier = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return PERMISSIONS[state];
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings() {
    showToast({ text: 'Allow notifications in the site settings of this browser.' });
    return Promise.resolve();
  },
  showNotification(push) {
    showBanner(push);
    return Promise.resolve();
  },
  dismissAll() {
    removeBanner();
    return Promise.resolve();
  },
  addPressListener(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
  // A closed page runs no tasks.
  setBackgroundPolling: () => Promise.resolve(),
};
