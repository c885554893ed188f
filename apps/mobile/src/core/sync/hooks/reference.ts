import {
  findByFaultCode,
  hasEnded,
  plannedWorkAt,
} from '@fault-tracker/contract';

import { useNow } from '../../translations/use-now';
import { NOBODY } from '../view/view-store';
import { useAssetLayout } from './assets';
import { useView } from './use-view';

/** For signed-in screens. Queued settings are already applied. */
export const useUser = () => useView(({ user }) => user ?? NOBODY);
export const useOptionalUser = () => useView(({ user }) => user);

export const useColleagues = () => useView(({ colleagues }) => colleagues);
export const useColleague = (id: string | null | undefined) =>
  useView(({ colleagues }) => colleagues.find((one) => one.id === id));

export const useGuide = (faultCode: string) =>
  useView(
    ({ guides }) =>
      guides.get(faultCode) ?? findByFaultCode(guides.all(), faultCode),
  );

export const useDocuments = () => useView(({ documents }) => documents);
export const useOrgConfig = () => useView(({ orgConfig }) => orgConfig);
export const useFeedHealth = () => useView(({ feed }) => feed);
export const useTracksVersion = () => useView((view) => view.tracksVersion);
export const useRoster = () => useView(({ roster }) => roster);

/** Work that a sync has just brought may have begun or ended since the last tick. */
export function usePlannedWorkTime() {
  const now = useNow();
  const syncedAt = useView(({ plannedWork, lastSyncAt }) =>
    plannedWork.length > 0 ? lastSyncAt : null,
  );
  return syncedAt ? Math.max(now, Date.parse(syncedAt)) : now;
}

/** The work that is in force or still to come, earliest first. */
export function usePlannedWork() {
  const works = useView(({ plannedWork }) => plannedWork);
  const now = usePlannedWorkTime();
  return works.filter((work) => !hasEnded(work, now));
}

/** Finds the planned work that covers an asset now, if there is any. */
export function usePlannedWorkOf() {
  const works = useView(({ plannedWork }) => plannedWork);
  const layout = useAssetLayout();
  const now = usePlannedWorkTime();
  return (assetId: string) =>
    works.length === 0
      ? undefined
      : plannedWorkAt(works, layout.assets.placeIds(assetId), now);
}
