import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { SightingPicture } from '@/components/photos/SightingPicture';
import { Column, Icon, ListRow, Row, Text, Touchable } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import type { SightingDraft } from '@/lib/sighting-draft';
import type { PickedPhoto } from '@/services/pick-photo';
import { colors, radius, space } from '@/theme';

const TILE_SIZE = 78;

interface PhotoFieldProps {
  photo: SightingDraft['photo'];
  /** The source of an `unchanged` photo. */
  sighting?: LocalSighting;
  onChange: (photo: PickedPhoto | null) => void;
  onIdentify: () => void;
}

function TileContent({ photo, sighting }: Pick<PhotoFieldProps, 'photo' | 'sighting'>) {
  const { t } = useTranslation('sighting');
  if (photo === 'unchanged') return sighting && <SightingPicture sighting={sighting} size={TILE_SIZE} />;
  if (photo) return <Image source={photo.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
  return (
    <>
      <Icon name="camera" color="quiet" />
      <Text type="caption" color="quiet">
        {t('photo.short')}
      </Text>
    </>
  );
}

export function PhotoField({ photo, sighting, onChange, onIdentify }: PhotoFieldProps) {
  const { t } = useTranslation('sighting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function removePhoto(): void {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <Row gap={10}>
      <Touchable
        label={photo ? t('photo.change') : t('photo.add')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, !photo && styles.emptyTile]}
      >
        <TileContent photo={photo} sighting={sighting} />
      </Touchable>
      <Touchable label={t('photo.identify')} onPress={onIdentify} style={styles.identify}>
        <Icon name="scan" color="azureText" />
        <Column grow gap={2}>
          <Text type="strong" color="azureText">
            {t('photo.identify')}
          </Text>
          <Text type="caption" color="quiet">
            {t('photo.identifyHint')}
          </Text>
        </Column>
      </Touchable>
      <PhotoSourceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} onPicked={onChange}>
        {photo && (
          <ListRow destructive icon="trash" end={null} label={t('photo.remove')} onPress={removePhoto} />
        )}
      </PhotoSourceSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.field,
  },
  emptyTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  identify: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TILE_SIZE,
    paddingHorizontal: space.card,
    paddingVertical: 8,
    borderRadius: radius.field,
    backgroundColor: colors.haze,
  },
});
