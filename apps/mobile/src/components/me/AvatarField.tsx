import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { ListRow, Text, Touchable } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { AvatarBadge } from './AvatarBadge';
import type { AvatarValue } from './profile-form';

const AVATAR_SIZE = 104;

export function AvatarField({
  value,
  onChange,
}: {
  value: AvatarValue;
  onChange: (value: AvatarValue) => void;
}) {
  const { t } = useTranslation('me');
  const user = useMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPhoto = value.localUri !== null || value.photoId !== null;
  const label = hasPhoto ? t('profile.changePhoto') : t('profile.addPhoto');

  function handlePress() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleRemovePress() {
    setIsSheetOpen(false);
    onChange({ photoId: null, localUri: null });
  }

  return (
    <>
      <Touchable label={label} onPress={handlePress} style={styles.button}>
        <View>
          <Avatar person={{ ...user, avatarId: value.photoId }} size={AVATAR_SIZE} />
          {value.localUri !== null && (
            <Image
              source={value.localUri}
              aria-hidden
              accessibilityLabel=""
              style={[StyleSheet.absoluteFill, styles.preview]}
            />
          )}
          <AvatarBadge icon="camera" />
        </View>
        <Text type="label" color="azureText">
          {label}
        </Text>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPicked={({ uri }) => onChange({ photoId: null, localUri: uri })}
      >
        {hasPhoto && (
          <ListRow
            icon="trash"
            destructive
            label={t('profile.removePhoto')}
            end={null}
            onPress={handleRemovePress}
          />
        )}
      </PhotoSourceSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: 8 },
  preview: { borderRadius: AVATAR_SIZE / 2 },
});
