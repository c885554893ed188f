import { useEffect, useId } from 'react';

import { ConfirmDialog } from './confirm-dialog';
import { NoticeCard } from './notice-card';
import { useOverlays } from './overlay-store';

/**
 * Draws the notice and the confirm dialog. A native modal covers the root, so
 * each sheet has a host of its own, and the topmost one draws.
 */
export function OverlayHost() {
  const id = useId();
  const { notice, question, hosts } = useOverlays();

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
      {notice && <NoticeCard notice={notice} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
