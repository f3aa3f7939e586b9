import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { isPrecise } from '@/lib/gps-policy';
import { askLocationPermission, useLocation, type Fix } from '@/services/location';

interface GpsStatusProps {
  fix: Fix | null;
  /** True when the user has chosen a place, which takes precedence over `fix`. */
  isOverridden: boolean;
  onUseGps: () => void;
}

function StatusLine({ text, onUseGps }: { text: string; onUseGps?: () => unknown }) {
  const { t } = useTranslation('sighting');
  return (
    <Row style={styles.line}>
      <Text type="secondary" color="quiet" aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {onUseGps && <Button look="link" label={t('place.useGps')} onPress={onUseGps} style={styles.button} />}
    </Row>
  );
}

export function GpsStatus({ fix, isOverridden, onUseGps }: GpsStatusProps) {
  const { t } = useTranslation('sighting');
  const format = useFormat();
  const isPermissionMissing = useLocation(
    ({ permission }) => permission === 'denied' || permission === 'undetermined',
  );

  if (isOverridden) return <StatusLine text={t('place.manual')} onUseGps={fix ? onUseGps : undefined} />;
  if (!fix && isPermissionMissing)
    return <StatusLine text={t('place.denied')} onUseGps={askLocationPermission} />;
  if (!fix) return <StatusLine text={t('place.searching')} />;
  if (!isPrecise(fix)) return <Banner icon="locate" text={t('place.imprecise')} />;
  return (
    <StatusLine
      text={t('place.accuracy', { meters: format.number(Math.max(1, Math.round(fix.accuracyM))) })}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: 6 },
  text: { flex: 1 },
  button: { maxWidth: '60%' },
});
