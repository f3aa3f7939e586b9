import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import type { CropTransform } from '@/lib/crop-geometry';
import { identifyPhotoPayload } from '@/lib/open-identify';
import { continueInSightingForm } from '@/lib/open-sighting-form';
import { addDraftSource, hasDraftSource } from '@/services/draft-backup';
import type { PhotoOrigin, PickedPhoto } from '@/services/pick-photo';
import { ask } from '@/stores/overlays';
import { CropStep, type Crop } from './CropStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';

type Step =
  | { name: 'source'; photo?: undefined }
  | { name: 'crop'; photo: PickedPhoto; transform?: CropTransform }
  | { name: 'result'; photo: PickedPhoto; crop: Crop };

export function IdentifyScreen() {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useNavigation();
  const { photoKey } = useLocalSearchParams<{ photoKey?: string }>();
  const [step, setStep] = useState((): Step => {
    const photo = identifyPhotoPayload.getValue(photoKey);
    return photo ? { name: 'crop', photo } : { name: 'source' };
  });
  // The system camera does not add its photo to the gallery, so this screen holds the only copy.
  const [hasCameraPhoto, setHasCameraPhoto] = useState(false);

  // Without a form below this screen, a photo that is recovered after a restart opens in a new form.
  useEffect(() => {
    if (hasDraftSource()) return;
    return addDraftSource(() => ({ sightingId: null, values: {} }));
  }, []);

  const confirmDiscard = () =>
    ask({
      title: t('discard.title'),
      text: t('discard.text'),
      confirm: t('common:discard.confirm'),
      cancel: t('discard.keep'),
      destructive: true,
    });
  const markSaved = useConfirmLeaving(hasCameraPhoto, confirmDiscard);

  function handlePicked(photo: PickedPhoto, origin: PhotoOrigin): void {
    setHasCameraPhoto(origin === 'camera');
    setStep({ name: 'crop', photo });
  }

  async function handleChangePhoto(): Promise<void> {
    if (hasCameraPhoto && !(await confirmDiscard())) return;
    setHasCameraPhoto(false);
    setStep({ name: 'source' });
  }

  /** The form gets the uncropped photo, which has the full resolution and the time and place. */
  function handleFinish(speciesId?: string): void {
    // A second tap during the closing transition would close the form too.
    if (!navigation.isFocused()) return;
    markSaved();
    continueInSightingForm({ speciesId, photo: step.photo });
  }

  return (
    <>
      {/* On iOS, dragging the photo to the right would start the back gesture. */}
      <Stack.Screen options={{ gestureEnabled: step.name !== 'crop' }} />
      {step.name === 'source' && <SourceStep onPicked={handlePicked} onChooseByHand={() => handleFinish()} />}
      {step.name === 'crop' && (
        <CropStep
          photo={step.photo}
          initialTransform={step.transform}
          onCropped={(crop) => setStep({ name: 'result', photo: step.photo, crop })}
          onChangePhoto={handleChangePhoto}
        />
      )}
      {step.name === 'result' && (
        <ResultStep
          cropUri={step.crop.uri}
          onFinish={handleFinish}
          onCropAgain={() => setStep({ name: 'crop', photo: step.photo, transform: step.crop.transform })}
          onChangePhoto={handleChangePhoto}
        />
      )}
    </>
  );
}
