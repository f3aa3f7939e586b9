import type { TFunction } from 'i18next';
import { i18n } from '@/locales';
import { showToast } from '@/stores/overlays';

/** Why an entry failed and what the user can do about it. */
export function getFailureReason(errorCode: string | null | undefined, t: TFunction<'log'>): string {
  const reasons = t('outbox.reasons', { returnObjects: true });
  const reasonsByCode: Record<string, string> = reasons;
  return reasonsByCode[errorCode ?? 'other'] ?? reasons.other;
}

export function showStorageError(): void {
  showToast({ text: i18n.t('sighting:errors.storage'), tone: 'error' });
}
