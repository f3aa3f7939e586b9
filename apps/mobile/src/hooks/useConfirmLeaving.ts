import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { i18n } from '@/locales';
import { ask } from '@/stores/overlays';

export const askToDiscard = () =>
  ask({
    title: i18n.t('discard.title'),
    text: i18n.t('discard.text'),
    confirm: i18n.t('discard.confirm'),
    cancel: i18n.t('discard.keep'),
    destructive: true,
  });

/** Calls `confirmDiscard` before a screen with unsaved changes closes. Call the returned function after a save. */
export function useConfirmLeaving(hasChanges: boolean, confirmDiscard = askToDiscard): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) closeScreen();
    else
      void confirmDiscard().then((isConfirmed) => {
        if (isConfirmed) closeScreen();
      });
  });
  return () => {
    isSaved.current = true;
  };
}
