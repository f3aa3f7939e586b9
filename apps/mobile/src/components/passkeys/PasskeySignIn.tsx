import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Column, ErrorLine } from '@/components/ui';
import { canUsePasskeys, signInWithPasskey } from '@/services/passkeys';
import { describePasskeyError } from './describe-passkey-error';

export function PasskeySignIn() {
  const { t } = useTranslation('passkeys');
  const signIn = useMutation({ mutationFn: signInWithPasskey, meta: { showsOwnError: true } });
  if (!canUsePasskeys()) return null;

  function handlePress() {
    Keyboard.dismiss();
    signIn.mutate();
  }

  return (
    <Column>
      <Button look="link" icon="key" label={t('signIn')} busy={signIn.isPending} onPress={handlePress} />
      <ErrorLine>{describePasskeyError(signIn.error, t)}</ErrorLine>
    </Column>
  );
}
