import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/stores/overlays';
import { Dialog } from './Dialog';
import { ToastView } from './ToastView';

/** Shows the toast and the dialog. A modal covers the whole app, so each has a host and the topmost one draws. */
export function OverlayHost({ id }: { id: string }) {
  const { toast, question, hosts } = useOverlays();

  useEffect(() => {
    useOverlays.setState((overlays) => ({ hosts: [...overlays.hosts, id] }));
    return () => {
      useOverlays.setState((overlays) => ({ hosts: overlays.hosts.filter((host) => host !== id) }));
    };
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}

/** Hides the content behind a dialog from TalkBack, which ignores `accessibilityViewIsModal`. */
export function DialogUnderlay({ children }: PropsWithChildren) {
  const isDialogOpen = useOverlays(({ question }) => question !== null);
  return (
    <View
      // Without this, toggling the accessibility prop would flatten the view and reparent its native children.
      collapsable={false}
      importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ underlay: { flex: 1 } });
