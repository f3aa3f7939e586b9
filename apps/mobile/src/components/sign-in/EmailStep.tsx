import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@kievit/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasskeySignIn } from '@/components/passkeys/PasskeySignIn';
import { Button, Field } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { requestCode } from '@/services/api/auth';
import { SignInFrame } from './SignInFrame';
import { useSignInStep } from './useSignInStep';

const resolver = zodResolver(codeRequestSchema.pick({ email: true }));

export function EmailStep({
  email: typedBefore,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}) {
  const { t } = useTranslation(['signIn', 'common']);
  const { language } = useFormat();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: typedBefore } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const request = useSignInStep(async ({ email }: { email: string }) => {
    await requestCode({ email, language });
    onSent(email);
  });
  const submit = () => void handleSubmit(request.send)();

  return (
    <SignInFrame>
      <Field
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        error={fieldState.error ? t('email.invalid') : request.failure}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={request.canRetry ? t('common:retry') : t('email.submit')}
        busy={request.isPending}
        onPress={submit}
      />
      <PasskeySignIn />
    </SignInFrame>
  );
}
