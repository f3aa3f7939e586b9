import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Avatar } from '@/components/people/Avatar';
import { PictureViewer } from '@/components/photos/PictureViewer';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { IconButton, Row, Text, Touchable } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { goBack } from '@/lib/navigation';
import { photoSource } from '@/services/api/photos';
import { colors, radius, shadows, space, TOUCH_TARGET } from '@/theme';

const PICTURE_SIZE = 380;

interface SightingHeroProps {
  sighting: LocalSighting;
  speciesName: string;
  isOwn: boolean;
}

/** The photo or the species picture, under the back button and the observer. */
export function SightingHero({ sighting, speciesName, isOwn }: SightingHeroProps) {
  const { t } = useTranslation(['sighting', 'common']);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photo, localPhotoUri, observer } = sighting;
  // Only a panorama or a very tall picture is cropped; the viewer shows all of it.
  const frameStyle = [styles.frame, { aspectRatio: photo ? clamp(photo.width / photo.height, 0.56, 2) : 1 }];
  const picture = (
    <SightingPicture
      sighting={sighting}
      size={PICTURE_SIZE}
      style={[styles.picture, !photo && styles.plate]}
    />
  );

  return (
    <View style={styles.hero}>
      <Row justify="space-between" style={styles.controls}>
        <IconButton icon="back" look={photo ? 'glass' : 'round'} label={t('common:back')} onPress={goBack} />
        {!isOwn && (
          <Touchable
            label={t('detail.observer', { name: observer.displayName })}
            onPress={() => router.push(appPaths.person(observer.id))}
            style={styles.observer}
          >
            <Avatar person={observer} size={32} />
            <Text type="label" numberOfLines={1} style={styles.observerName}>
              {observer.displayName}
            </Text>
          </Touchable>
        )}
      </Row>
      {photo ? (
        <Touchable label={t('photo.view')} onPress={() => setIsViewerOpen(true)} style={frameStyle}>
          {picture}
        </Touchable>
      ) : (
        <View style={[frameStyle, styles.tintedFrame]}>{picture}</View>
      )}
      {photo && isViewerOpen && (
        <PictureViewer
          pictures={[{ source: localPhotoUri ?? photoSource(photo.id, 'full'), label: speciesName }]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: space.grid, marginTop: space.grid },
  frame: { overflow: 'hidden', borderRadius: radius.photo },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  // A white plate would merge with the white card that overlaps it.
  tintedFrame: { isolation: 'isolate', backgroundColor: colors.cream },
  plate: { mixBlendMode: 'multiply', paddingTop: TOUCH_TARGET + space.grid, paddingBottom: space.margin },
  controls: { position: 'absolute', top: 12, left: 12, right: 14, zIndex: 1, pointerEvents: 'box-none' },
  observer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '70%',
    paddingLeft: 6,
    paddingRight: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  observerName: { flexShrink: 1 },
});
