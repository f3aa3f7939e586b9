import { drawSpecies } from '@kievit/artwork';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Artwork, Banner, Button, Card, Column, IconTile, Row, Screen, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { PhotoOrigin, PickedPhoto } from '@/services/pick-photo';
import { FrameCorners } from './FrameCorners';

const TIPS = [
  { icon: 'bird', textKey: 'source.singleBirdTip' },
  { icon: 'crop', textKey: 'source.cropTip' },
  { icon: 'lock', textKey: 'source.privacyTip' },
] as const;

const VIEWFINDER_SIZE = { regular: 200, shortScreen: 88 };

interface SourceStepProps {
  onPicked: (photo: PickedPhoto, origin: PhotoOrigin) => void;
  onChooseByHand: () => void;
}

export function SourceStep({ onPicked, onChooseByHand }: SourceStepProps) {
  const { t } = useTranslation(['identify', 'photos']);
  const isOnline = useIsOnline();
  const { openPicker, isCameraDenied } = usePhotoPicker(onPicked);
  const viewfinderSize = useIsShortScreen() ? VIEWFINDER_SIZE.shortScreen : VIEWFINDER_SIZE.regular;

  return (
    <Screen
      wash="mist"
      title={t('title')}
      leave="close"
      footer={
        <Column gap={8}>
          {!isCameraDenied && (
            <Button icon="camera" label={t('photos:camera')} onPress={() => openPicker('camera')} />
          )}
          <Button
            look={isCameraDenied ? 'main' : 'outline'}
            icon="picture"
            label={t('photos:gallery')}
            onPress={() => openPicker('gallery')}
          />
        </Column>
      }
    >
      {!isOnline && (
        <Banner
          icon="offline"
          text={t('unavailable')}
          action={{ label: t('chooseByHand'), onPress: onChooseByHand }}
        />
      )}
      {isCameraDenied && <Banner icon="camera" text={t('photos:cameraDenied')} />}
      <Column align="center" justify="center" gap={20} style={styles.hero}>
        <Column align="center" justify="center" style={{ width: viewfinderSize, height: viewfinderSize }}>
          <Artwork drawing={drawSpecies('luscinia-svecica', 'thrushes')} width="82%" height="82%" />
          <FrameCorners color="azure" />
        </Column>
        <Column gap={4} style={styles.intro}>
          <Text type="title" role="heading" centered>
            {t('source.title')}
          </Text>
          <Text color="quiet" centered>
            {t('source.text')}
          </Text>
        </Column>
      </Column>
      <Card style={styles.tips}>
        {TIPS.map(({ icon, textKey }) => (
          <Row key={icon} gap={12}>
            <IconTile icon={icon} fill="haze" color="skyText" />
            <Text style={styles.tipText}>{t(textKey)}</Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  intro: { maxWidth: 300 },
  tips: { gap: 12 },
  tipText: { flex: 1 },
});
