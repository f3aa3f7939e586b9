import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBackButton } from '@/hooks/useBackButton';
import type { Question } from '@/stores/overlays';
import { colors, radius, space } from '@/theme';
import { Icon } from '../icons/Icon';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useEntrance } from './useEntrance';

/** Not a native modal, which iOS would refuse to show while a sheet is still sliding away. */
export function Dialog({
  title,
  text,
  confirm,
  cancel,
  icon,
  destructive,
  answer,
}: Question & { answer: (confirmed: boolean) => void }) {
  const { t } = useTranslation();
  const entrance = useEntrance();
  const cancelDialog = () => answer(false);
  useBackButton(cancelDialog);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      // View does not map aria-modal to this iOS prop.
      accessibilityViewIsModal
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Animated.View style={[styles.dialog, entrance]}>
        <Column align="center" gap={8}>
          <Icon
            name={icon ?? (destructive ? 'warning' : 'info')}
            size={32}
            color={destructive ? 'danger' : 'azureText'}
          />
          <Text type="section" role="heading" centered>
            {title}
          </Text>
          <Text color="quiet" centered>
            {text}
          </Text>
        </Column>
        <Row wrap gap={10}>
          <Button
            small
            look={destructive ? 'main' : 'outline'}
            label={cancel ?? t('cancel')}
            onPress={cancelDialog}
            style={styles.button}
          />
          <Button
            small
            look={destructive ? 'danger' : 'main'}
            label={confirm}
            onPress={() => {
              answer(true);
            }}
            style={styles.button}
          />
        </Row>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 316,
    maxWidth: '100%',
    gap: 20,
    padding: 20,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
