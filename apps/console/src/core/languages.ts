import { organisationApi } from '@fault-tracker/contract';

import { languageName } from './format';
import { useCall } from './queries';

/** The organisation's languages as options, with any others already in use. */
export function useLanguageOptions(...inUse: string[]) {
  const { languages = [] } = useCall(organisationApi.config, {}).data ?? {};
  return [...new Set([...languages, ...inUse])].map((tag) => ({
    value: tag,
    label: languageName(tag),
  }));
}
