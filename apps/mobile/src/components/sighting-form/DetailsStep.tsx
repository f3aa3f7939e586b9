import { LIMITS } from '@kievit/domain';
import { useRef, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner, Button, Field, Screen } from '@/components/ui';
import { showStorageError } from '@/lib/outbox-messages';
import {
  getPickedPhoto,
  type NamedLocation,
  type SightingDraft,
  type ValidDraft,
} from '@/lib/sighting-draft';
import { CountField } from './CountField';
import { ObservedAtFields } from './ObservedAtFields';
import { PhotoMetadataOffer } from './PhotoMetadataOffer';
import { PlaceField } from './PlaceField';
import { SpeciesField } from './SpeciesField';
import type { DraftState } from './useSightingDraft';

export interface DetailsProps {
  title: string;
  draftState: DraftState;
  /** The draft's time and location, or their defaults while the user has not chosen one. */
  observedAt: string;
  location: NamedLocation | null;
  locationStatus?: ReactNode;
  notice?: string;
  /** Resolves with false after setting a field error. Rejects if the draft could not be stored. */
  onSave: (draft: ValidDraft) => Promise<boolean>;
}

interface DetailsStepProps extends DetailsProps {
  photoField: ReactNode;
  visibilityChips: ReactNode;
  /** Held by the parent, because this step unmounts while the species is being changed. */
  isSaving: boolean;
  setIsSaving: (isSaving: boolean) => void;
  onChangeSpecies: () => void;
}

/** The form's fields and its Save button. */
export function DetailsStep(props: DetailsStepProps) {
  const { title, draftState, observedAt, location, locationStatus, notice, onSave } = props;
  const { photoField, visibilityChips, isSaving, setIsSaving, onChangeSpecies } = props;
  const { form, draft, updateDraft, errors } = draftState;
  const { t } = useTranslation(['sighting', 'common']);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pickedPhoto = getPickedPhoto(draft);

  function scrollToErrors(fieldErrors: FieldErrors<SightingDraft> = {}): void {
    setIsSaving(false);
    if (fieldErrors.observedAt) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  async function saveValidDraft(validDraft: ValidDraft): Promise<void> {
    try {
      if (!(await onSave(validDraft))) scrollToErrors();
    } catch {
      setIsSaving(false);
      showStorageError();
    }
  }

  async function handleSavePress(): Promise<void> {
    Keyboard.dismiss();
    setIsSaving(true);
    await form.handleSubmit(saveValidDraft, scrollToErrors)();
  }

  return (
    <Screen
      ground="card"
      title={title}
      leave="close"
      scrollRef={scrollRef}
      footer={
        <>
          {visibilityChips}
          <Button label={t('common:save')} busy={isSaving} onPress={handleSavePress} />
        </>
      }
    >
      {notice !== undefined && <Banner icon="pin" text={notice} />}
      {photoField}
      {pickedPhoto && <PhotoMetadataOffer key={pickedPhoto.uri} photo={pickedPhoto} onAccept={updateDraft} />}
      <SpeciesField speciesId={draft.speciesId} onPress={onChangeSpecies} />
      <ObservedAtFields
        value={observedAt}
        error={errors.observedAt}
        onChange={(value) => updateDraft({ observedAt: value })}
      />
      <PlaceField
        location={location}
        hasError={errors.location !== undefined && !location}
        status={locationStatus}
        onChange={(value) => updateDraft({ location: value })}
      />
      <CountField
        value={draft.count}
        hasError={errors.count !== undefined}
        onChange={(count) => updateDraft({ count })}
      />
      <Field
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        maxLength={LIMITS.noteLength}
        error={errors.note && t('errors.note')}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
    </Screen>
  );
}
