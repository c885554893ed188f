import { useTranslation } from 'react-i18next';

import { formattersFor } from './formatters';

export function useFormat() {
  return formattersFor(useTranslation().i18n.language);
}
