import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen ground="card">
      <EmptyState icon="warning" title={t('crash.title')} text={t('crash.text')}>
        <Button label={t('retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
