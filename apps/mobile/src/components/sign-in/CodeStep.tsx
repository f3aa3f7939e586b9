import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema, SIGN_IN_CODE_DIGITS } from '@kievit/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, Row } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormat } from '@/hooks/useFormat';
import { requestCode, verifyCode } from '@/services/api/auth';
import { startSession } from '@/services/session';
import { fonts } from '@/theme';
import { SignInFrame } from './SignInFrame';
import { useSignInStep } from './useSignInStep';

const resolver = zodResolver(codeVerificationSchema.pick({ code: true }));

export function CodeStep({ email, onChangeAddress }: { email: string; onChangeAddress: () => void }) {
  const { t } = useTranslation(['signIn', 'common']);
  const { language } = useFormat();
  useBackButton(onChangeAddress);
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control, name: 'code' });
  const verify = useSignInStep(async ({ code }: { code: string }) =>
    startSession(await verifyCode({ email, code, language })),
  );
  const resend = useSignInStep(async (address: string) => {
    verify.reset();
    reset();
    await requestCode({ email: address, language });
  });

  function submit() {
    resend.reset();
    void handleSubmit(verify.send)();
  }

  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);
    const isNew = digits !== field.value;
    field.onChange(digits);
    if (isNew && digits.length === SIGN_IN_CODE_DIGITS) submit();
  }

  return (
    <SignInFrame>
      <Field
        label={t('code.label')}
        hint={resend.isSuccess ? t('code.resent') : t('code.sentTo', { email })}
        error={fieldState.error ? t('code.invalid') : (verify.failure ?? resend.failure)}
        value={field.value}
        onChangeText={type}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.digits}
      />
      <Button
        label={verify.canRetry ? t('common:retry') : t('code.submit')}
        busy={verify.isPending}
        onPress={submit}
      />
      <Row wrap justify="space-between" gap={0}>
        <Button look="link" label={t('code.otherAddress')} onPress={onChangeAddress} />
        <Button
          look="link"
          label={t('code.resend')}
          busy={resend.isPending}
          onPress={() => {
            resend.send(email);
          }}
        />
      </Row>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});
