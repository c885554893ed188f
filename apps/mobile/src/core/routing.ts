import { type Href, router, useRoute } from 'expo-router';

/**
 * The screen's parameters as they were given. `useLocalSearchParams` decodes
 * them a second time, which changes an id that contains `%20`.
 */
export const useRouteParams = <Params = Record<string, string | undefined>>() =>
  (useRoute().params ?? {}) as Params;

/** Shows a tab. From a page above the tabs, `navigate` would mount them again. */
export function openTab(href: Href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export const alarmHref = (id: string) =>
  ({ pathname: '/alarm/[id]', params: { id } }) as const;
