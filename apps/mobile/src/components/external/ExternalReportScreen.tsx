import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback, Screen, shownData, StaleBanner } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';
import { fetchExternalReport } from '@/services/api/external-reports';
import { keptOffline } from '@/services/query-client';
import { ExternalReportDetail } from './ExternalReportDetail';

const OFFLINE_REPORT_COUNT = 10;

export function ExternalReportScreen() {
  const { t } = useTranslation(['alerts', 'sighting']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    queryKey: ['external-report', id],
    queryFn: () => fetchExternalReport(id),
    ...keptOffline(OFFLINE_REPORT_COUNT),
  });
  const report = shownData(query);
  return (
    <Screen
      title={t('external.title')}
      footer={
        report && (
          <Button
            icon="binoculars"
            label={t('sighting:detail.seenItToo')}
            onPress={() => openSightingForm({ speciesId: report.speciesId })}
          />
        )
      }
    >
      <StaleBanner query={query} />
      {report ? <ExternalReportDetail report={report} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
