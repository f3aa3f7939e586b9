import type { TFunction } from 'i18next';
import { errorText } from '@/lib/error-text';
import { classifyPromptError } from '@/lib/passkey-prompt-error';
import { ApiError } from '@/services/api/api-error';

/** Returns undefined when `error` is null or the user dismissed the system prompt. */
export function describePasskeyError(error: Error | null, t: TFunction<'passkeys'>): string | undefined {
  if (!error) return undefined;
  if (error instanceof ApiError) return errorText(error, t('apiErrors', { returnObjects: true }));
  const reason = classifyPromptError(error);
  return reason === 'cancelled' ? undefined : t(`promptErrors.${reason}`);
}
