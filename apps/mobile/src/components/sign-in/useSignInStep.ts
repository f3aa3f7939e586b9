import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/error-text';
import { isRefusal } from '@/services/api/api-error';

/** One request of the sign-in, with its failure in words and whether trying again could help. */
export function useSignInStep<Input>(send: (input: Input) => Promise<unknown>) {
  const { t } = useTranslation('signIn');
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: send,
    meta: { showsOwnError: true },
  });
  return {
    send: (input: Input) => {
      if (!isPending) mutate(input);
    },
    reset,
    isPending,
    isSuccess,
    failure: error ? errorText(error, t('errors', { returnObjects: true })) : undefined,
    canRetry: error !== null && !isRefusal(error),
  };
}
