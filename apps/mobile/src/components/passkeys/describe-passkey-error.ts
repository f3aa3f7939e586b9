import { errorText } from '@/lib/error-text';
import { classifyPromptError } from '@/lib/passkey-prompt-error';
import { i18n } from '@/locales';
import { ApiError } from '@/services/api/api-error';

/** Returns undefined when `error` is null or the user dismissed the system prompt. */
export function describePasskeyError(error: Error | null): string | undefined {
  if (!error) return undefined;
  if (error instanceof ApiError)
    return errorText(error, i18n.t('passkeys:apiErrors', { returnObjects: true }));
  const reason = classifyPromptError(error);
  return reason === 'cancelled' ? undefined : i18n.t(`passkeys:promptErrors.${reason}`);
}
