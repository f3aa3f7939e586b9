import { i18n } from '@/locales';
import { ApiError } from '@/services/api/api-error';

/** What to tell the user about a failure. `wording` adds a feature's own texts, by error code. */
export function errorText(error: unknown, wording: Record<string, string> = {}): string {
  const general = i18n.t('errors', { returnObjects: true });
  const texts: Record<string, string> = { ...general, ...wording };
  return (error instanceof ApiError ? texts[error.code] : undefined) ?? general.other;
}
