import { useEffect, useId } from 'react';
import { useOverlays } from '@/stores/overlays';
import { Dialog } from './Dialog';
import { ToastView } from './ToastView';

/** Shows the toast and the dialog. A modal covers the whole app, so each has a host and the topmost one draws. */
export function OverlayHost() {
  const id = useId();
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
