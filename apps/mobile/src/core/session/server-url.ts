import { API_BASE } from '@fault-tracker/contract';

const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d._-]*|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/i;

/**
 * One spelling for an address as people type it, since unsent work is kept
 * under it. Null if it is not an address.
 */
export function normaliseServerUrl(typed: string): string | null {
  const match = ADDRESS.exec(typed.trim());
  if (!match) return null;
  const [, scheme = 'https', host, path = ''] = match;
  const origin = `${scheme}://${host}`
    .toLowerCase()
    .replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');
  return origin + path.replace(new RegExp(`(${API_BASE})?/*$`), '');
}
