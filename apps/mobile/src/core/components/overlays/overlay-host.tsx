import { useEffect, useId } from 'react';

import { ConfirmDialog } from './confirm-dialog';
import { NoticeStack } from './notice-stack';
import { useOverlays } from './overlay-store';

/**
 * Draws the notices and the confirm dialog. A native modal covers the root, so
 * each sheet has a host of its own, and the topmost one draws.
 */
export function OverlayHost() {
  const id = useId();
  const { notices, question, hosts } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      useOverlays.setState((state) => ({
        hosts: state.hosts.filter((host) => host !== id),
      }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {notices.length > 0 && <NoticeStack notices={notices} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
