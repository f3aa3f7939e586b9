import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useScreenOpening } from '@/hooks/useScreenOpening';
import { goBack } from '@/lib/navigation';
import { prefillPhotoPayload } from '@/lib/open-sighting-form';
import { waitForRender } from '@/lib/render-delay';
import {
  buildNewDraft,
  getPickedPhoto,
  nameLocation,
  type NamedLocation,
  type ValidDraft,
} from '@/lib/sighting-draft';
import {
  confirmDefaultVisibility,
  getDefaultVisibility,
  recordVisibilityChoice,
} from '@/lib/visibility-policy';
import { GpsStatus } from './GpsStatus';
import { SightingForm } from './SightingForm';
import { useCreateSighting } from './useCreateSighting';
import { useDraftBackup } from './useDraftBackup';
import { useFormFix } from './useFormFix';
import { useQuickSave } from './useQuickSave';
import { useSightingDraft } from './useSightingDraft';
import { useVisibilityPreference } from './useVisibilityPreference';

export function NewSightingScreen() {
  const { t } = useTranslation('sighting');
  const params = useLocalSearchParams<{ speciesId?: string; photoKey?: string }>();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { createSighting, createUndoableSighting } = useCreateSighting();
  const { preference, savePreference } = useVisibilityPreference();

  const draftState = useSightingDraft(() =>
    buildNewDraft(
      catalogue.all.find(({ id }) => id === params.speciesId)?.id,
      prefillPhotoPayload.getValue(params.photoKey),
    ),
  );
  const { form, draft, updateDraft, changedFields } = draftState;
  const hasDetails =
    draft.photo !== null || changedFields.some((name) => name !== 'speciesId' && name !== 'visibility');
  const markSaved = useConfirmLeaving(hasDetails);

  const opening = useScreenOpening();
  const observedAt = draft.observedAt ?? new Date(opening.openedAt).toISOString();
  const fix = useFormFix(opening);
  const gpsLocation = useMemo(() => fix && nameLocation(fix), [fix]);
  const displayedLocation = draft.location ?? gpsLocation;
  const defaultVisibility = getDefaultVisibility(preference, displayedLocation, opening.openedAt);

  // The backup includes the default time and position, because the app may restart later and somewhere else.
  useDraftBackup(() => ({ sightingId: null, values: { ...draft, observedAt, location: displayedLocation } }));

  const [hasQuickSaveTimedOut, setHasQuickSaveTimedOut] = useState(false);

  const resolveVisibility = (location: NamedLocation) =>
    form.getValues('visibility') ??
    confirmDefaultVisibility(defaultVisibility, preference, location, Date.now());

  function rememberVisibility(location: NamedLocation): void {
    const visibility = form.getValues('visibility');
    if (visibility) savePreference(recordVisibilityChoice(preference, visibility, location, Date.now()));
  }

  async function closeAfterToast(closeForm: () => void): Promise<void> {
    await waitForRender();
    if (navigation.isFocused()) closeForm();
  }

  async function saveDraft(validDraft: ValidDraft): Promise<boolean> {
    const { speciesId, count, note } = validDraft;
    if (!displayedLocation) {
      form.setError('location', { type: 'required' });
      return false;
    }
    const visibility = resolveVisibility(displayedLocation);
    await createSighting(
      { speciesId, observedAt, count, note, visibility, ...displayedLocation },
      getPickedPhoto(validDraft),
    );
    rememberVisibility(displayedLocation);
    markSaved();
    await closeAfterToast(() => router.dismissTo('/log'));
    return true;
  }

  const quickSave = useQuickSave({
    onSave: async (speciesId, preciseFix) => {
      const location = nameLocation(preciseFix);
      await createUndoableSighting({
        speciesId,
        observedAt: new Date().toISOString(),
        count: 1,
        note: '',
        visibility: resolveVisibility(location),
        ...location,
      });
      rememberVisibility(location);
      await closeAfterToast(goBack);
    },
    onTimeout: (speciesId) => {
      setHasQuickSaveTimedOut(true);
      updateDraft({ speciesId });
    },
  });

  return (
    <SightingForm
      title={t('newTitle')}
      draftState={draftState}
      observedAt={observedAt}
      location={displayedLocation}
      visibility={draft.visibility ?? defaultVisibility}
      notice={hasQuickSaveTimedOut && !draft.location ? t('place.confirm') : undefined}
      locationStatus={
        <GpsStatus
          fix={fix}
          isOverridden={draft.location !== null}
          onUseGps={() => updateDraft({ location: null })}
        />
      }
      // A quick-save would discard the details.
      quickSave={hasDetails ? undefined : quickSave}
      onSave={saveDraft}
    />
  );
}
