import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, LIMITS } from '@kievit/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Field, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateMe } from '@/hooks/useMe';
import { signOut } from '@/services/session';
import { FlockArtwork } from './WelcomeArtwork';
import { WelcomeFrame } from './WelcomeFrame';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

export function NameScreen() {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { displayName: '' } });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const update = useUpdateMe({ showsOwnError: true });
  const submit = () =>
    void handleSubmit((name) => {
      update.mutate(name);
    })();
  const failure = update.error ? format.error(update.error) : undefined;

  return (
    <WelcomeFrame
      artwork={<FlockArtwork />}
      title={t('name.title')}
      buttons={
        <>
          <Button label={t('name.submit')} busy={update.isPending} onPress={submit} />
          <Button look="link" label={t('name.otherAccount')} onPress={signOut} />
        </>
      }
    >
      <Text type="prose" color="quiet">
        {t('name.text')}
      </Text>
      <Field
        label={t('name.label')}
        error={fieldState.error ? t('name.invalid') : failure}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        maxLength={LIMITS.displayName.max}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </WelcomeFrame>
  );
}
