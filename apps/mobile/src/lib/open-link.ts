import { Linking } from 'react-native';
import { i18n } from '@/locales';
import { showToast } from '@/stores/overlays';

/** Opens `url` outside the app, and shows a toast if no app can open it. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ text: i18n.t('linkFailed'), tone: 'error' });
  }
}
