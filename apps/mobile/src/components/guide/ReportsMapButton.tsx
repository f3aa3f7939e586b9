import { appPaths } from '@kievit/domain';
import type { SpeciesReport } from '@kievit/domain/guide';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SightingsMap } from '@/components/map/SightingsMap';
import { Button, Sheet } from '@/components/ui';

interface ReportsMapButtonProps {
  speciesId: string;
  reports: SpeciesReport[];
}

/** Opens a sheet with `reports` on a map. */
export function ReportsMapButton({ speciesId, reports }: ReportsMapButtonProps) {
  const { t } = useTranslation(['guide', 'radar']);
  const [isOpen, setIsOpen] = useState(false);
  const sightings = useMemo(
    () =>
      reports.map((report) => ({
        ...report,
        speciesId,
        photoId: null,
        sourceLabel: t(`radar:source.${report.origin}`),
      })),
    [reports, speciesId, t],
  );

  const handleSelect = (selection: { id: string }) => {
    const report = reports.find(({ id }) => id === selection.id);
    setIsOpen(false);
    if (report) router.push(appPaths.radarItem(report));
  };

  return (
    <>
      <Button
        look="link"
        icon="map"
        label={t('reports.map')}
        aria-label={t('reports.mapLabel')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('reports.title')} height={0.85}>
        <SightingsMap label={t('reports.mapLabel')} sightings={sightings} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
