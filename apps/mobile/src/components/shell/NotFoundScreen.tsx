import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen ground="card">
      <EmptyState bird="swallows" title={t('missing.title')} text={t('missing.text')}>
        <Button
          label={t('missing.home')}
          onPress={() => {
            router.replace('/');
          }}
        />
      </EmptyState>
    </Screen>
  );
}
