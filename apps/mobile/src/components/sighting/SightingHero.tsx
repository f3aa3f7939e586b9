import { appPaths } from '@kievit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Avatar } from '@/components/people/Avatar';
import { PictureViewer } from '@/components/photos/PictureViewer';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { HERO_PICTURE_SIZE, SpeciesHeroPicture } from '@/components/species/SpeciesHeroPicture';
import { Text, Touchable } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { photoSource } from '@/services/api/photos';
import { colors, radius, shadows, space, TOUCH_TARGET } from '@/theme';

interface SightingHeroProps {
  sighting: LocalSighting;
  speciesName: string;
  isOwn: boolean;
}

/** The photo or the species picture, with a link to the observer. */
export function SightingHero({ sighting, speciesName, isOwn }: SightingHeroProps) {
  const { t } = useTranslation('sighting');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photo, localPhotoUri, observer } = sighting;

  return (
    <View style={styles.hero}>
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
      {photo ? (
        <Touchable
          label={t('photo.view')}
          onPress={() => setIsViewerOpen(true)}
          // Only a panorama or a very tall picture is cropped; the viewer shows all of it.
          style={[styles.frame, { aspectRatio: clamp(photo.width / photo.height, 0.56, 2) }]}
        >
          <SightingPicture sighting={sighting} size={HERO_PICTURE_SIZE} style={styles.picture} />
        </Touchable>
      ) : (
        <SpeciesHeroPicture
          speciesId={sighting.speciesId}
          topInset={isOwn ? space.margin : TOUCH_TARGET + space.gutter}
        />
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
  observer: {
    position: 'absolute',
    top: 12,
    right: 14,
    zIndex: 1,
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
