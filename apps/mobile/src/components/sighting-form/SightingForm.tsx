import { LIMITS, type Visibility } from '@kievit/domain';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner, Button, Field, Screen } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { LocalSighting } from '@/lib/logbook';
import { showStorageError } from '@/lib/outbox-messages';
import {
  getPickedPhoto,
  type NamedLocation,
  type SightingDraft,
  type ValidDraft,
} from '@/lib/sighting-draft';
import { CountField } from './CountField';
import { ObservedAtFields } from './ObservedAtFields';
import { PhotoField } from './PhotoField';
import { PhotoMetadataOffer } from './PhotoMetadataOffer';
import { PlaceField } from './PlaceField';
import { QuickSaveHint } from './QuickSaveButton';
import { SpeciesField } from './SpeciesField';
import { SpeciesPicker } from './SpeciesPicker';
import { useIdentifyResult } from './useIdentifyResult';
import type { QuickSave } from './useQuickSave';
import type { DraftState } from './useSightingDraft';
import { VisibilityChips } from './VisibilityChips';

interface SightingFormProps {
  title: string;
  draftState: DraftState;
  /** The sighting that is being edited. */
  sighting?: LocalSighting;
  /** The draft's location and visibility, or their defaults while the user has not chosen one. */
  location: NamedLocation | null;
  visibility: Visibility;
  locationStatus?: ReactNode;
  notice?: string;
  quickSave?: QuickSave;
  /** Resolves with false after setting a field error. Rejects if the draft could not be stored. */
  onSave: (draft: ValidDraft) => Promise<boolean>;
}

/** Shows the species picker until a species is chosen, and then the other fields. */
export function SightingForm(props: SightingFormProps) {
  const { title, draftState, sighting, location, visibility, locationStatus, notice, quickSave, onSave } =
    props;
  const { form, draft, updateDraft, errors } = draftState;
  const { t } = useTranslation(['sighting', 'common']);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isChangingSpecies, setIsChangingSpecies] = useState(false);
  // Stays true after a save, so that a second tap during the closing transition saves nothing.
  const [isSaving, setIsSaving] = useState(false);
  const pickedPhoto = getPickedPhoto(draft);
  const isFocused = useIsFocused();
  useBackButton(() => setIsChangingSpecies(false), isChangingSpecies && isFocused);

  const identifyPhoto = useIdentifyResult(({ speciesId, photo }) => {
    if (photo) updateDraft({ photo });
    if (speciesId) updateDraft({ speciesId });
    setIsChangingSpecies(!speciesId && draft.speciesId !== '');
  });

  function selectSpecies(speciesId: string): void {
    Keyboard.dismiss();
    updateDraft({ speciesId });
    setIsChangingSpecies(false);
  }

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

  const photoField = (
    <PhotoField
      photo={draft.photo}
      sighting={sighting}
      onChange={(photo) => updateDraft({ photo })}
      onIdentify={() => identifyPhoto(pickedPhoto)}
    />
  );
  const visibilityChips = (
    <VisibilityChips value={visibility} onChange={(value) => updateDraft({ visibility: value })} />
  );

  if (draft.speciesId === '' || isChangingSpecies) {
    // A timed-out quick-save continues in the fields, which this picker would cover.
    const availableQuickSave = isChangingSpecies ? undefined : quickSave;
    return (
      <Screen
        list
        ground="card"
        title={title}
        leave={isChangingSpecies ? 'back' : 'close'}
        onLeave={isChangingSpecies ? () => setIsChangingSpecies(false) : undefined}
        footer={
          <>
            {availableQuickSave && <QuickSaveHint isWaiting={availableQuickSave.pendingSpeciesId !== null} />}
            {visibilityChips}
          </>
        }
      >
        <SpeciesPicker header={photoField} quickSave={availableQuickSave} onSelect={selectSpecies} />
      </Screen>
    );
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
      <SpeciesField speciesId={draft.speciesId} onPress={() => setIsChangingSpecies(true)} />
      <ObservedAtFields
        value={draft.observedAt}
        error={errors.observedAt}
        onChange={(observedAt) => updateDraft({ observedAt })}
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
