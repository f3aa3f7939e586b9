import { useTranslation } from 'react-i18next';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { askLocationPermission } from '@/services/location';
import { noteLocationExplained } from '@/services/session';
import { RadarArtwork } from './WelcomeArtwork';
import { WelcomeFrame } from './WelcomeFrame';

const REASONS = [
  { reason: 'radar', icon: 'radar' },
  { reason: 'logging', icon: 'notebook' },
  { reason: 'privacy', icon: 'shield' },
] as const;

export function LocationScreen() {
  const { t } = useTranslation('signIn');
  return (
    <WelcomeFrame
      artwork={<RadarArtwork />}
      title={t('location.title')}
      buttons={
        <>
          <Button
            label={t('location.allow')}
            onPress={() => askLocationPermission().finally(() => void noteLocationExplained())}
          />
          <Button look="link" label={t('location.skip')} onPress={noteLocationExplained} />
        </>
      }
    >
      {REASONS.map(({ reason, icon }) => (
        <Row key={reason} gap={14}>
          <IconTile icon={icon} />
          <Column grow>
            <Text>{t(`location.${reason}`)}</Text>
          </Column>
        </Row>
      ))}
    </WelcomeFrame>
  );
}
