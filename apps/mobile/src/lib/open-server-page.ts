import { i18n } from '@/locales';
import { serverUrl } from '@/services/api/client';
import { openLink } from './open-link';

/** The stores need these texts on the web, so the app shows the same pages. */
export const openServerPage = (page: 'privacy' | 'terms') =>
  openLink(serverUrl(`/${page}?language=${i18n.language}`));
