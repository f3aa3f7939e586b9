import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { formatCoordinates } from '@/lib/format-coordinates';
import type { PhotoMetadata } from '@/lib/photo-metadata';
import { nameLocation, type SightingDraft } from '@/lib/sighting-draft';

interface PhotoMetadataOfferProps {
  photo: PhotoMetadata;
  onAccept: (values: Partial<SightingDraft>) => void;
}

/** Offers a gallery photo's own time and position. Nothing is filled in until the user accepts. */
export function PhotoMetadataOffer({ photo: { takenAt, position }, onAccept }: PhotoMetadataOfferProps) {
  const { t } = useTranslation('sighting');
  const format = useFormat();
  const [isAccepted, setIsAccepted] = useState(false);
  const location = useMemo(() => position && nameLocation(position), [position]);
  if (isAccepted || (!takenAt && !location)) return null;

  const details = [
    takenAt && `${format.date(takenAt)} ${format.time(takenAt)}`,
    location && (location.placeName ?? formatCoordinates(location)),
  ];
  const partialLabel = takenAt ? t('photo.useTime') : t('photo.usePlace');

  function acceptOffer(): void {
    setIsAccepted(true);
    if (takenAt) onAccept({ observedAt: takenAt });
    if (location) onAccept({ location });
  }

  return (
    <Banner
      icon="picture"
      text={t('photo.taken', { details: details.filter(Boolean).join(', ') })}
      action={{ label: takenAt && location ? t('photo.useBoth') : partialLabel, onPress: acceptOffer }}
    />
  );
}
