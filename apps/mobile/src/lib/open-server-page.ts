import { Linking } from 'react-native';
import { i18n } from '@/locales';
import { serverUrl } from '@/services/api/client';

/** The stores need these texts on the web, so the app shows the same pages. */
export const openServerPage = (page: 'privacy' | 'terms') =>
  Linking.openURL(serverUrl(`/${page}?language=${i18n.language}`));
