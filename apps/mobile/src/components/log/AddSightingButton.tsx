import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { openSightingForm } from '@/lib/open-sighting-form';
import { colors, radius, shadows } from '@/theme';

export const ADD_BUTTON_SIZE = 60;

export function AddSightingButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('log');
  return (
    <Touchable label={t('add')} onPress={() => openSightingForm()} style={[styles.button, style]}>
      <Icon name="plus" size={32} color="card" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.azure,
    boxShadow: shadows.floating,
  },
});
