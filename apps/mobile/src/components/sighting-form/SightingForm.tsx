import type { Visibility } from '@kievit/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { LocalSighting } from '@/lib/logbook';
import { getPickedPhoto } from '@/lib/sighting-draft';
import { DetailsStep, type DetailsProps } from './DetailsStep';
import { PhotoField } from './PhotoField';
import { QuickSaveHint } from './QuickSaveButton';
import { SpeciesPicker } from './SpeciesPicker';
import { useIdentifyResult } from './useIdentifyResult';
import type { QuickSave } from './useQuickSave';
import { VisibilityChips } from './VisibilityChips';

interface SightingFormProps extends DetailsProps {
  /** The sighting that is being edited. */
  sighting?: LocalSighting;
  /** The draft's visibility, or its default while the user has not chosen one. */
  visibility: Visibility;
  quickSave?: QuickSave;
}

/** Shows the species picker until a species is chosen, and then the other fields. */
export function SightingForm({ sighting, visibility, quickSave, ...detailsProps }: SightingFormProps) {
  const { title, draftState } = detailsProps;
  const { draft, updateDraft } = draftState;
  const [isChangingSpecies, setIsChangingSpecies] = useState(false);
  // Stays true after a save, so that a second tap during the closing transition saves nothing.
  const [isSaving, setIsSaving] = useState(false);
  const hasSpecies = draft.speciesId !== '';
  const pickedPhoto = getPickedPhoto(draft);
  const isFocused = useIsFocused();
  useBackButton(() => setIsChangingSpecies(false), isChangingSpecies && isFocused);

  const identifyPhoto = useIdentifyResult(({ speciesId, photo }) => {
    if (photo) updateDraft({ photo });
    if (speciesId) updateDraft({ speciesId });
    setIsChangingSpecies(!speciesId && hasSpecies);
  });

  function selectSpecies(speciesId: string): void {
    Keyboard.dismiss();
    updateDraft({ speciesId });
    setIsChangingSpecies(false);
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

  if (hasSpecies && !isChangingSpecies) {
    return (
      <DetailsStep
        {...detailsProps}
        photoField={photoField}
        visibilityChips={visibilityChips}
        isSaving={isSaving}
        setIsSaving={setIsSaving}
        onChangeSpecies={() => setIsChangingSpecies(true)}
      />
    );
  }

  // A timed-out quick-save continues in the fields, which the picker would cover.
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
