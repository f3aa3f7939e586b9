import { appPaths } from '@kievit/domain';
import type { SpeciesReport } from '@kievit/domain/guide';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ListRow, RowsCard, SectionFallback, SectionHeading, Text } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWishedIds } from '@/hooks/useWishes';
import { joinDetails } from '@/lib/join-details';
import { fetchSpeciesReports } from '@/services/api/species';
import { ReportsMapButton } from './ReportsMapButton';

const COLLAPSED_ROW_COUNT = 4;

function ReportRow({ report }: { report: SpeciesReport }) {
  const { t } = useTranslation(['guide', 'radar']);
  const format = useFormat();
  const now = useCurrentMinute();
  const getPlaceLabel = () => {
    if (!report.placeName) return t('reports.unknownPlace');
    return report.rounded ? t('radar:near', { placeName: report.placeName }) : report.placeName;
  };
  const details = [
    format.age(report.observedAt, now),
    report.count !== null && t('reports.birds', { count: report.count }),
    report.reports > 1 && t('radar:reports', { count: report.reports }),
    report.origin === 'external' && t('radar:source.external'),
  ];
  return (
    <ListRow
      icon="pin"
      label={getPlaceLabel()}
      detail={joinDetails(details)}
      onPress={() => router.push(appPaths.radarItem(report))}
    />
  );
}

function ReportList({ reports }: { reports: SpeciesReport[] }) {
  const { t } = useTranslation('guide');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <Text type="secondary" color="quiet">
        {t('reports.scope')}
      </Text>
      <RowsCard fill="page">
        {visibleReports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
        {visibleReports.length < reports.length && (
          <Button look="link" label={t('reports.showMore')} onPress={() => setIsExpanded(true)} />
        )}
      </RowsCard>
    </>
  );
}

function NoReports({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation('guide');
  const isWished = useWishedIds().has(speciesId);
  return (
    <Text type="prose" color="quiet">
      {t('reports.none')} {!isWished && t('reports.wishHint')}
    </Text>
  );
}

export function RecentReports({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation(['guide', 'common']);
  const query = useQuery({
    queryKey: ['species-reports', speciesId],
    queryFn: () => fetchSpeciesReports(speciesId),
  });
  const reports = query.data?.items ?? [];
  const hasReports = reports.length > 0;
  return (
    <Column gap={8}>
      <SectionHeading
        title={t('reports.title')}
        count={hasReports ? query.data?.total : undefined}
        action={hasReports && <ReportsMapButton speciesId={speciesId} reports={reports} />}
      />
      {!query.data && (
        <SectionFallback
          query={query}
          offlineContent={<Text color="quiet">{t('common:offline.text')}</Text>}
        />
      )}
      {query.data && !hasReports && <NoReports speciesId={speciesId} />}
      {hasReports && <ReportList reports={reports} />}
    </Column>
  );
}
