import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@kievit/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Field, Screen, Text } from '@/components/ui';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useUpdateMe } from '@/hooks/useMe';
import { goBack } from '@/lib/navigation';
import { uploadPhoto } from '@/services/api/photos';
import { refreshAccountData } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { AvatarField } from './AvatarField';
import { HomeField } from './HomeField';
import {
  getProfileChanges,
  getProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from './profile-form';

const resolver = zodResolver(profileFormSchema);

export function EditProfileScreen() {
  const { t } = useTranslation(['me', 'common', 'signIn']);
  const format = useFormat();
  const user = useMe();
  const [initialValues] = useState(() => getProfileFormValues(user));
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: initialValues });
  const { field: nameField, fieldState: nameState } = useController({ control, name: 'displayName' });
  const { field: avatarField } = useController({ control, name: 'avatar' });
  const { field: homeField } = useController({ control, name: 'home' });
  const markSaved = useConfirmLeaving(formState.isDirty);

  const userUpdate = useUpdateMe({ showsOwnError: true });
  const save = useMutation({
    mutationFn: async (values: ProfileFormValues) => {
      const changes = getProfileChanges(initialValues, values);
      if (values.avatar.localUri) changes.avatarId = (await uploadPhoto(values.avatar.localUri)).id;
      await userUpdate.mutateAsync(changes);
    },
    onSuccess: () => {
      showToast({ text: t('profile.saved') });
      // Cached sightings, comments and leaderboards embed the name and photo.
      void refreshAccountData();
    },
    meta: { showsOwnError: true },
  });

  function closeScreen() {
    markSaved();
    goBack();
  }

  const handleSavePress = () => handleSubmit((values) => save.mutate(values, { onSuccess: closeScreen }))();

  return (
    <Screen
      title={t('profile.title')}
      footer={
        <>
          <ErrorLine>{save.error ? format.error(save.error) : undefined}</ErrorLine>
          <Button label={t('common:save')} busy={save.isPending} onPress={handleSavePress} />
        </>
      }
    >
      <AvatarField value={avatarField.value} onChange={avatarField.onChange} />
      <Field
        label={t('signIn:name.label')}
        hint={t('profile.nameHint')}
        error={nameState.error ? t('signIn:name.invalid') : undefined}
        value={nameField.value}
        onChangeText={nameField.onChange}
        maxLength={LIMITS.displayName.max}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <HomeField value={homeField.value} onChange={homeField.onChange} />
      <Text type="secondary" color="quiet" centered>
        {t('profile.email', { email: user.email })}
      </Text>
    </Screen>
  );
}
