import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState } from '@/components/ui';
import { colors } from '@/theme';

/** Renders outside `AppProviders`, so it cannot use `Screen`, which needs the keyboard provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Column grow style={styles.page}>
      <EmptyState icon="warning" title={t('crash.title')} text={t('crash.text')}>
        <Button label={t('retry')} onPress={retry} />
      </EmptyState>
    </Column>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.card } });
