import { zodResolver } from '@hookform/resolvers/zod';
import { appPaths } from '@kievit/domain';
import {
  getPresetPeriod,
  hasCupEnded,
  newCupSchema,
  type CreatedCup,
  type CupPeriod,
  type NewCup,
} from '@kievit/domain/cups';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Screen } from '@/components/ui';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { errorText } from '@/lib/error-text';
import { createCup } from '@/services/api/cups';
import { showToast } from '@/stores/overlays';
import { refreshCups } from '../cup-queries';
import { useSelectedFriends } from '../useSelectedFriends';
import { CupNameField } from './CupNameField';
import { CupPeriodField } from './CupPeriodField';
import { CupTypeField } from './CupTypeField';
import { InviteesField } from './InviteesField';

const resolver = zodResolver(
  newCupSchema.refine(({ endDate }) => !hasCupEnded(endDate, Date.now()), { path: ['endDate'] }),
);

/** Every submit of one form has the same `id`, so a double tap or a retry creates one cup. */
const createDefaultValues = (): NewCup => ({
  id: randomUUID(),
  name: '',
  type: 'mostSpecies',
  inviteeIds: [],
  ...getPresetPeriod('weekend', Date.now()),
});

export function NewCupScreen() {
  const { t } = useTranslation('cups');
  const [defaultValues] = useState(createDefaultValues);
  const { control, formState, handleSubmit, trigger } = useForm({ resolver, defaultValues });
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: startField } = useController({ control, name: 'startDate' });
  const { field: endField } = useController({ control, name: 'endDate' });
  const { field: inviteesField } = useController({ control, name: 'inviteeIds' });
  const { selectedFriends, selectedFriendIds, refetchFriends } = useSelectedFriends(
    inviteesField.value ?? [],
  );
  const markSaved = useConfirmLeaving(formState.isDirty);

  const createMutation = useMutation({
    mutationFn: (cup: NewCup) => createCup({ ...cup, inviteeIds: selectedFriendIds }),
    onSuccess: () => {
      showToast({ text: t('form.created') });
      void refreshCups();
    },
    onError: refetchFriends,
    meta: { showsOwnError: true },
  });

  function openCup({ id }: CreatedCup) {
    markSaved();
    router.replace(appPaths.cup(id));
  }

  function handlePeriodChange({ startDate, endDate }: CupPeriod) {
    startField.onChange(startDate);
    endField.onChange(endDate);
    void trigger(['startDate', 'endDate']);
  }

  const handleCreatePress = () => handleSubmit((cup) => createMutation.mutate(cup, { onSuccess: openCup }))();

  return (
    <Screen
      title={t('newCup')}
      ground="card"
      leave="close"
      footer={
        <>
          {createMutation.error && (
            <ErrorLine>{errorText(createMutation.error, t('errors', { returnObjects: true }))}</ErrorLine>
          )}
          <Button
            icon="trophy"
            label={t('form.create')}
            busy={createMutation.isPending}
            onPress={handleCreatePress}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <CupNameField
            ref={field.ref}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChangeText={field.onChange}
          />
        )}
      />
      <CupTypeField value={typeField.value} onChange={typeField.onChange} />
      <CupPeriodField
        value={{ startDate: startField.value, endDate: endField.value }}
        isInvalid={Boolean(formState.errors.startDate ?? formState.errors.endDate)}
        onChange={handlePeriodChange}
      />
      <InviteesField invitees={selectedFriends} onChange={inviteesField.onChange} />
    </Screen>
  );
}
