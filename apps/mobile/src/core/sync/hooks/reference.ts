import { NOBODY } from '../view/view-store';
import { useView } from './use-view';

/** For signed-in screens. Queued settings are already applied. */
export const useUser = () => useView(({ user }) => user ?? NOBODY);
export const useOptionalUser = () => useView(({ user }) => user);

export const useColleagues = () => useView(({ colleagues }) => colleagues);
export const useColleague = (id: string | null | undefined) =>
  useView(({ colleagues }) => colleagues.find((one) => one.id === id));

export const useGuide = (faultCode: string) =>
  useView(({ guides }) => guides.get(faultCode));

export const useDocuments = () => useView(({ documents }) => documents);
export const useOrgConfig = () => useView(({ orgConfig }) => orgConfig);
export const useFeedHealth = () => useView(({ feed }) => feed);
export const useTracksVersion = () => useView((view) => view.tracksVersion);
