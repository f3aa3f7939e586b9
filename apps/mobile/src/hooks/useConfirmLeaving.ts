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

/** Asks before a form with unsaved changes closes. Call the returned function once it has been saved. */
export function useConfirmLeaving(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => {
      navigation.dispatch(data.action);
    };
    if (isSaved.current) leave();
    else
      void askToDiscard().then((confirmed) => {
        if (confirmed) leave();
      });
  });
  return () => {
    isSaved.current = true;
  };
}
